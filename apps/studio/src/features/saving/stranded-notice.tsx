import type { StrandedWork } from '@pegbar/sync';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { changeResource } from '@/features/server-data/change-resource';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Dialog } from '@/ui/dialog';
import { LifeBuoy } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { PageSection } from '@/ui/page';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { RescueActions } from './rescue-actions';
import { useStrandedWork } from './use-stranded-work';

const WORDS = {
  locked: {
    notice: (name: string) => `Your work on “${name}” is waiting while someone else edits it.`,
    detail:
      'It is safe on this device, and merges by itself when they leave. To have it on the server now, save it as a new shot.',
  },
  gone: {
    notice: (name: string) => `Your work on “${name}” is only on this device.`,
    detail:
      'The shot has been deleted, or you are no longer in its film. The work stays here until you save it or discard it.',
  },
  refused: {
    notice: (name: string) => `A layer of “${name}” is only on this device.`,
    detail:
      'The server would not take its file, usually because it is too large. The rest of your work is saved, and the layer shows what was last saved. Its latest paint stays here until you save it or discard it.',
  },
  restored: {
    notice: (name: string) => `This device still has “${name}” as it was before a backup was restored.`,
    detail:
      'The server went back to a backup, in which this shot differs or is missing. The copy that this device had stays here until you save it or discard it.',
  },
};

/** Says what is stranded, and leads to the ways to keep it. */
export function StrandedNotice({ work, style }: { work: StrandedWork; style?: StyleProp<ViewStyle> }) {
  const [showing, setShowing] = useState<'choices' | 'discard'>();
  const close = () => setShowing(undefined);
  const { notice, detail } = WORDS[work.cause];
  const actions = (
    <>
      <Button label="Discard" kind="quiet" onPress={() => setShowing('discard')} />
      <Button label="Close" onPress={close} />
    </>
  );
  return (
    <>
      <Notice icon={LifeBuoy} tint={colors.danger} message={notice(work.shot.name)} style={style}>
        <Button label="Review" onPress={() => setShowing('choices')} />
      </Notice>
      {showing === 'choices' && (
        <Dialog title={work.shot.name} onClose={close} actions={actions}>
          <Text secondary>{detail}</Text>
          <RescueActions work={work} onSaved={close} />
        </Dialog>
      )}
      {showing === 'discard' && (
        <ConfirmDialog
          danger
          title="Discard this work?"
          message="The server does not have it, so it cannot be brought back."
          confirmLabel="Discard"
          onConfirm={() => void changeResource(() => work.discard())}
          onClose={close}
        />
      )}
    </>
  );
}

/** A restore can strand every shot on a device. The rest show as these are dealt with. */
const MOST_SHOWN = 3;

/** For the Films screen, or with `filmId` for that film's. */
export function StrandedNotices({ filmId }: { filmId?: string }) {
  const stranded = useStrandedWork().filter(({ shot }) => (filmId ?? shot.filmId) === shot.filmId);
  return (
    <>
      {stranded.slice(0, MOST_SHOWN).map((work) => (
        <PageSection key={work.id}>
          <StrandedNotice work={work} />
        </PageSection>
      ))}
      {stranded.length > MOST_SHOWN && (
        <PageSection>
          <Text size="small" secondary>
            And {stranded.length - MOST_SHOWN} more.
          </Text>
        </PageSection>
      )}
    </>
  );
}
