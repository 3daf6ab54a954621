import type { ServerApi } from '@pegbar/sync';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSession, useSignInState, type Session } from '@/features/sign-in/session';
import { openDeviceExports, type DeviceExports } from './device-exports';
import { ExportDialog } from './export-dialog';
import { ExportTray } from './export-tray';
import { closeExport, useSubject } from './subject';

const opened = new WeakMap<ServerApi, DeviceExports>();

/** One for each sign-in, which all its screens share. */
function exportsOf(session: Session): DeviceExports {
  const { api } = session;
  const isSignedIn = () => useSignInState.getState().session?.api === api;
  if (!opened.has(api)) opened.set(api, openDeviceExports(session, isSignedIn));
  return opened.get(api)!;
}

function OnScreen() {
  const exports = exportsOf(useSession());
  const { subject } = useSubject();
  useEffect(() => closeExport, []);
  return (
    <>
      <ExportTray exports={exports} />
      {subject && <ExportDialog subject={subject} exports={exports} />}
    </>
  );
}

/** The dialog and the progress of exports, on whichever screen is in view. */
export function ExportHost() {
  return useIsFocused() && <OnScreen />;
}
