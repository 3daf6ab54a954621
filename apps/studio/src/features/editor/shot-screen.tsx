import { UnreachableError } from '@pegbar/sync';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ShotNotOnDevice } from '@/features/offline/not-on-device';
import { Button } from '@/ui/button';
import { OverlayHost } from '@/ui/overlay/overlay';
import { ErrorState, LoadingState } from '@/ui/states';
import { EditorContext } from './editor-context';
import type { ShotPlace } from './shot-address';
import { ShotEditor } from './shot-editor';
import { useOpenEditor } from './use-open-editor';

interface ShotScreenProps extends ShotPlace {
  shotId: string;
  /** Opens it without taking its lock. */
  watch: boolean;
  /** The person to start by following. */
  followId: string | undefined;
}

function OpenShot({
  shotId,
  watch,
  followId,
  frame,
  noteId,
  onRetry,
}: ShotScreenProps & { onRetry: () => void }) {
  const opening = useOpenEditor(shotId, watch);
  useEffect(() => {
    if (followId !== undefined && opening && 'editor' in opening)
      opening.editor.live.following.start(followId);
  }, [opening, followId]);
  useEffect(() => {
    if (!opening || !('editor' in opening)) return;
    if (frame !== undefined) opening.editor.cursor.seek(frame);
    if (noteId !== undefined) opening.editor.notes.read(noteId);
  }, [opening, frame, noteId]);
  if (!opening) return <LoadingState label="Opening the shot" />;
  if ('error' in opening) {
    if (opening.error instanceof UnreachableError) return <ShotNotOnDevice onRetry={onRetry} />;
    return (
      <ErrorState error={opening.error} onRetry={onRetry}>
        <Button label="Go to Films" onPress={() => router.dismissTo('/')} />
      </ErrorState>
    );
  }
  return (
    <EditorContext value={opening.editor}>
      <OverlayHost>
        <ShotEditor />
      </OverlayHost>
    </EditorContext>
  );
}

export function ShotScreen(props: ShotScreenProps) {
  const [attempt, setAttempt] = useState(0);
  return <OpenShot key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}
