import type { MemberFilm, NoteCount, Shot } from '@pegbar/model';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTeam } from '@/features/production/film-team';
import { isFiltering, matches, type ShotFilter } from '@/features/production/shot-filter';
import { workspaceFor } from '@/features/saving/workspace';
import { changeResource } from '@/features/server-data/change-resource';
import { useResource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';
import { CardGrid } from '@/ui/card-grid';
import { ShotCard, type ShotAction } from './shot-card';
import { DeleteShotDialog, PlaceShotDialog, RenameShotDialog } from './shot-dialogs';
import { revealShot, useShotToReveal } from './shot-to-reveal';
import { useShotOrder } from './use-shot-order';

interface ShotGridProps {
  film: MemberFilm;
  confirmed: readonly Shot[];
  filter: ShotFilter;
}

export function ShotGrid({ film, confirmed, filter }: ShotGridProps) {
  const canManage = film.role === 'admin';
  const team = useTeam(film.id);
  const noteCounts = useResource<NoteCount[]>(`/films/${film.id}/note-counts`).value;
  const session = useSession();
  const { shots, moveAfter } = useShotOrder(confirmed);
  // Kept here, since someone else's change can take a card out of sight while its dialog is open.
  const [dialog, setDialog] = useState<{ action: ShotAction; shot: Shot }>();
  const closeDialog = () => setDialog(undefined);

  function place({ id }: Shot, position: number): void {
    if (position < 0 || position >= shots.length || shots[position]?.id === id) return;
    moveAfter(id, shots.filter((each) => each.id !== id)[position - 1]?.id ?? null);
    revealShot(id);
  }

  async function duplicate({ id }: Shot): Promise<void> {
    const workspace = await workspaceFor(session);
    revealShot((await workspace.shots.duplicate(id)).id);
  }

  function act(action: ShotAction, shot: Shot): void {
    if (action === 'duplicate') void changeResource(() => duplicate(shot));
    else if (action === 'earlier') place(shot, shot.position - 1);
    else if (action === 'later') place(shot, shot.position + 1);
    else setDialog({ action, shot });
  }

  // A steady function, so that a change to one shot renders one card.
  const latestAct = useRef(act);
  useLayoutEffect(() => {
    latestAct.current = act;
  });
  const shotCount = shots.length;
  const renderCard = useCallback(
    (shot: Shot) => (
      <ShotCard
        shot={shot}
        shotCount={shotCount}
        assignee={team.find(({ userId }) => userId === shot.assigneeId)}
        openNotes={noteCounts?.find(({ shotId }) => shotId === shot.id)?.unresolved ?? 0}
        onAction={canManage ? (...given) => latestAct.current(...given) : undefined}
      />
    ),
    [shotCount, canManage, team, noteCounts],
  );

  return (
    <>
      <CardGrid
        items={isFiltering(filter) ? shots.filter((shot) => matches(filter, shot)) : shots}
        renderCard={renderCard}
        // Between two cards of a filtered list there is no one place.
        onMove={canManage && !isFiltering(filter) ? moveAfter : undefined}
        revealId={useShotToReveal(({ id }) => id)}
        onRevealed={() => revealShot(undefined)}
      />
      {dialog?.action === 'rename' && <RenameShotDialog shot={dialog.shot} onClose={closeDialog} />}
      {dialog?.action === 'delete' && <DeleteShotDialog shot={dialog.shot} onClose={closeDialog} />}
      {dialog?.action === 'place' && (
        <PlaceShotDialog
          shot={dialog.shot}
          shotCount={shotCount}
          onPlace={(position) => place(dialog.shot, position)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
