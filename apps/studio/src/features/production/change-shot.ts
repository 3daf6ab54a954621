import { isMilestone, stageAfter, type Production, type Shot } from '@pegbar/model';
import { create } from 'zustand';
import { sendUnsentWork } from '@/features/export/send-unsent-work';
import { refreshResources } from '@/features/server-data/query-client';
import type { Session } from '@/features/sign-in/session';

/** Kept above the screens' own controls, since a change of status can filter a card out of sight. */
export const useShotDialog = create<{ open?: { kind: 'details' | 'nextStage'; shot: Shot } }>(() => ({}));

export const openShotDetails = (shot: Shot) => useShotDialog.setState({ open: { kind: 'details', shot } });
export const offerNextStage = (shot: Shot) => useShotDialog.setState({ open: { kind: 'nextStage', shot } });
export const closeShotDialog = () => useShotDialog.setState({}, true);

export async function changeShot(session: Session, shot: Shot, patch: Partial<Production>): Promise<void> {
  // The version that the server keeps must hold this device's last strokes.
  if (patch.status && isMilestone(patch.status)) await sendUnsentWork(session, { ...shot, shot });
  const changed = await session.api.json<Shot>('PATCH', `/shots/${shot.id}`, patch);
  await refreshResources();
  if (patch.status === 'approved' && stageAfter(changed.stage)) offerNextStage(changed);
  else if (useShotDialog.getState().open?.shot === shot) closeShotDialog();
}
