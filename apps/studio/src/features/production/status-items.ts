import {
  maySetStatus,
  STAGE_NAMES,
  stageAfter,
  STATUS_NAMES,
  STATUSES,
  type Role,
  type Shot,
  type Status,
} from '@pegbar/model';
import { changeResource } from '@/features/server-data/change-resource';
import { useSession } from '@/features/sign-in/session';
import { ChevronsRight, CircleCheck, ClipboardList, RotateCcw, Send } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import type { Choice } from '@/ui/select-field';
import { changeShot, offerNextStage, openShotDetails } from './change-shot';

export const statusChoices = (role: Role): Choice<Status>[] =>
  STATUSES.map((value) => ({ value, label: STATUS_NAMES[value], disabled: !maySetStatus(role, value) }));

export const detailsItem = (shot: Shot): MenuItem => ({
  label: 'Status and brief…',
  icon: ClipboardList,
  onPress: () => openShotDetails(shot),
});

export function useSetStatus(shot: Shot): (status: Status) => void {
  const session = useSession();
  return (status) => {
    if (status !== shot.status) void changeResource(() => changeShot(session, shot, { status }));
  };
}

/** For a shot's menu: what this person would usually do next. */
export function useNextStepItems(shot: Shot, role: Role): MenuItem[] {
  const setStatus = useSetStatus(shot);
  if (shot.status === 'approved') {
    const next = stageAfter(shot.stage);
    if (!next || role !== 'admin') return [];
    return [
      { label: `Start ${STAGE_NAMES[next]}…`, icon: ChevronsRight, onPress: () => offerNextStage(shot) },
    ];
  }
  if (shot.status !== 'inReview')
    return [{ label: 'Submit for review', icon: Send, onPress: () => setStatus('inReview') }];
  if (role !== 'admin') return [];
  return [
    { label: 'Approve', icon: CircleCheck, onPress: () => setStatus('approved') },
    { label: 'Ask for a retake', icon: RotateCcw, onPress: () => setStatus('retake') },
  ];
}
