import type { HeldLock, MemberFilm } from '@pegbar/model';
import { useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useResource } from '@/features/server-data/resource';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Eye, Hand, Lock, MonitorSmartphone } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/toast';
import { describeLockChange } from './describe-lock-change';
import { tryLock } from './try-lock';

interface Styled {
  style: StyleProp<ViewStyle>;
}

function AskedNotice({ name, style }: Styled & { name: string }) {
  const { replica } = useEditor();
  const [handing, setHanding] = useState(false);
  // What cannot be sent first waits on this device, like any late work.
  function handOver(): void {
    setHanding(true);
    void tryLock(replica.flush().then(() => replica.lock.answer(true))).then(() => setHanding(false));
  }
  return (
    <Notice icon={Hand} message={`${name} asks to edit.`} style={style}>
      <Button label="Decline" kind="quiet" onPress={() => void tryLock(replica.lock.answer(false))} />
      <Button label="Hand over" kind="primary" busy={handing} onPress={handOver} />
    </Notice>
  );
}

function HeldNotice({ held, style }: Styled & { held: HeldLock }) {
  const { replica } = useEditor();
  const { lock, painter } = replica;
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const isAdmin = useResource<MemberFilm>(`/films/${filmId}`).value?.role === 'admin';
  const [confirming, setConfirming] = useState(false);
  const hasAsked = held.asker?.userId === painter.userId;
  return (
    <>
      <Notice
        icon={Lock}
        message={hasAsked ? `Waiting for ${held.name} to answer.` : `${held.name} is editing.`}
        style={style}
      >
        {hasAsked ? (
          <Button label="Cancel" kind="quiet" onPress={() => void tryLock(lock.withdraw())} />
        ) : (
          <Button label="Ask to edit" onPress={() => void tryLock(lock.ask())} />
        )}
        {isAdmin && <Button label="Take over" kind="quiet" onPress={() => setConfirming(true)} />}
      </Notice>
      {confirming && (
        <ConfirmDialog
          title={`Take over from ${held.name}?`}
          message="They can then only watch. Work that they have not sent stays on their device, and merges when you leave."
          confirmLabel="Take over"
          onConfirm={() => void tryLock(lock.takeOver())}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

/** Who has the shot, and what can be done about that. Nothing shows while one simply edits. */
export function LockNotice({ style }: Styled) {
  const { lock, painter } = useEditor().replica;
  const { lock: held, standing } = useStore(lock.state);
  useEffect(
    () =>
      lock.state.subscribe((now, before) => {
        const news = describeLockChange(before, now, painter.userId);
        if (news) showToast(news);
      }),
    [lock, painter],
  );

  const isOwn = held?.userId === painter.userId;
  if (held?.asker && isOwn && standing !== 'watching')
    return <AskedNotice name={held.asker.name} style={style} />;
  if (standing === 'editing') return null;
  if (held && !isOwn && !held.together) return <HeldNotice held={held} style={style} />;
  const isElsewhere = standing === 'elsewhere';
  return (
    <Notice
      icon={isElsewhere ? MonitorSmartphone : Eye}
      message={isElsewhere ? 'You have this shot open somewhere else.' : 'You are watching.'}
      style={style}
    >
      <Button label={isElsewhere ? 'Edit here' : 'Edit'} onPress={() => void lock.edit()} />
    </Notice>
  );
}
