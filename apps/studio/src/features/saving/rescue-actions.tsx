import { drawingFiles } from '@pegbar/editor';
import { safeFileName } from '@pegbar/model';
import type { MemberFilm } from '@pegbar/model';
import type { StrandedWork } from '@pegbar/sync';
import { router } from 'expo-router';
import { zipSync } from 'fflate';
import { useState } from 'react';
import { refreshResources } from '@/features/server-data/query-client';
import { useResource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';
import { saveFile } from '@/platform/save-file';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { CopyPlus, Download } from '@/ui/icons';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { workspaceFor } from './workspace';

/** The ways to get stranded work off the device. A new shot needs the film, and files need nothing. */
export function RescueActions({ work, onSaved }: { work: StrandedWork; onSaved: () => void }) {
  const session = useSession();
  const film = useResource<MemberFilm>(`/films/${work.shot.filmId}`).value;
  const [busy, setBusy] = useState<'shot' | 'files'>();
  const [trouble, setTrouble] = useState<string>();
  const [fileName, setFileName] = useState<string>();

  async function saveAsNewShot() {
    const shot = await work.saveAsNewShot();
    onSaved();
    void refreshResources();
    const open = () => (router.dismissTo(`/film/${shot.filmId}`), router.push(`/shot/${shot.id}`));
    showToast(`Saved as “${shot.name}”.`, { action: { label: 'Open', onPress: open } });
  }

  async function saveAsFiles() {
    const { files, missing } = await drawingFiles(await workspaceFor(session), work);
    if (missing > 0) setTrouble(`Left out: ${counted(missing, 'layer')} that this device never had.`);
    else if (Object.keys(files).length === 0) setTrouble('This work has no painted layers.');
    if (Object.keys(files).length === 0) return;
    const name = `${safeFileName(work.shot.name)} drawings.zip`;
    await saveFile(name, zipSync(files, { level: 0 }), 'application/zip');
    setFileName(name);
  }

  const running = (way: typeof busy, action: () => Promise<void>) => ({
    busy: busy === way,
    disabled: busy !== undefined && busy !== way,
    onPress() {
      setBusy(way);
      setTrouble(undefined);
      action()
        .catch((error: unknown) => setTrouble(errorMessage(error)))
        .finally(() => setBusy(undefined));
    },
  });

  return (
    <>
      {film && (
        <Button
          label="Save as a new shot"
          kind="primary"
          icon={CopyPlus}
          {...running('shot', saveAsNewShot)}
        />
      )}
      {work.cause !== 'locked' && (
        <Button
          label="Save the drawings as files"
          kind={film ? 'secondary' : 'primary'}
          icon={Download}
          {...running('files', saveAsFiles)}
        />
      )}
      {fileName !== undefined && (
        <Text role="status">Once you have “{fileName}” in a safe place, you can discard the work here.</Text>
      )}
      {trouble !== undefined && (
        <Text role="alert" color={colors.danger}>
          {trouble}
        </Text>
      )}
    </>
  );
}
