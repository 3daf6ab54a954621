import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { closeShotDialog, useShotDialog } from './change-shot';
import { DetailsDialog } from './details-dialog';
import { NextStageDialog } from './next-stage-dialog';

function OnScreen() {
  const { open } = useShotDialog();
  useEffect(() => closeShotDialog, []);
  if (!open) return null;
  const Shown = open.kind === 'details' ? DetailsDialog : NextStageDialog;
  return <Shown key={open.shot.id} shot={open.shot} />;
}

/** A shot's details and the offer of its next stage, on whichever screen is in view. */
export function ShotDialogHost() {
  return useIsFocused() && <OnScreen />;
}
