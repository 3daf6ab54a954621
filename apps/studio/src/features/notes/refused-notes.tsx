import type { Workspace } from '@pegbar/editor';
import { workIn, type WaitingChange } from '@pegbar/sync';
import { useQuery } from '@tanstack/react-query';
import { strToU8, zipSync } from 'fflate';
import { useState } from 'react';
import { useStore } from 'zustand';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';
import { saveFile } from '@/platform/save-file';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Dialog } from '@/ui/dialog';
import { Download, LifeBuoy } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { PageSection } from '@/ui/page';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { tryChange } from './try-change';

const MOST_QUOTED = 5;

async function saveAsFiles({ notes }: Workspace, refused: readonly WaitingChange[]): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (const [index, { change }] of refused.entries()) {
    const name = `${index + 1}${change.type === 'add' ? ` on frame ${change.note.frame}` : ''}`;
    const [text, png] = [workIn(change)?.text, await notes.pngOf(change)];
    if (text) files[`${name}.txt`] = strToU8(text);
    if (png) files[`${name}.png`] = png;
  }
  await saveFile('Notes.zip', zipSync(files, { level: 0 }), 'application/zip');
}

function Refused({ workspace }: { workspace: Workspace }) {
  const { notes } = workspace;
  const refused = useStore(notes.state, ({ waiting }) => waiting).filter(
    ({ refusal }) => refusal !== undefined,
  );
  const [showing, setShowing] = useState<'choices' | 'discard'>();
  if (refused.length === 0) return null;
  const close = () => setShowing(undefined);
  const actions = (
    <>
      <Button label="Discard" kind="quiet" onPress={() => setShowing('discard')} />
      <Button label="Close" onPress={close} />
    </>
  );
  return (
    <PageSection>
      <Notice
        icon={LifeBuoy}
        tint={colors.danger}
        message={`${counted(refused.length, 'note')} of yours could not be sent.`}
      >
        <Button label="Review" onPress={() => setShowing('choices')} />
      </Notice>
      {showing === 'choices' && (
        <Dialog title="Notes on this device" onClose={close} actions={actions}>
          <Text secondary>They stay here until you discard them.</Text>
          {refused.slice(0, MOST_QUOTED).map(({ key, change, refusal }) => (
            <Text key={key} selectable>
              {workIn(change)?.text || 'A draw-over'}
              <Text size="small" color={colors.danger}>{`\n${refusal}`}</Text>
            </Text>
          ))}
          <Button
            label="Save them as files"
            kind="primary"
            icon={Download}
            onPress={() => tryChange(saveAsFiles(workspace, refused))}
          />
        </Dialog>
      )}
      {showing === 'discard' && (
        <ConfirmDialog
          danger
          title={`Discard ${counted(refused.length, 'note')}?`}
          message="The server does not have them, so they cannot be brought back."
          confirmLabel="Discard"
          onConfirm={() => tryChange(Promise.all(refused.map(({ change }) => notes.discard(change.noteId))))}
          onClose={close}
        />
      )}
    </PageSection>
  );
}

/** Notes and replies that the server would not take, such as for a shot that was deleted meanwhile. */
export function RefusedNotes() {
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['workspace'],
    queryFn: () => workspaceFor(session),
    structuralSharing: false,
    gcTime: 0,
  });
  return data ? <Refused workspace={data} /> : null;
}
