import { durationLabel, STAGE_NAMES, type Shot, type TeamMember } from '@pegbar/model';
import { router } from 'expo-router';
import { exportShotItem } from '@/features/export/subject';
import { ShotPeople } from '@/features/live/shot-people';
import { useKeepShotItems } from '@/features/offline/keep-items';
import { ShotOfflineBadge } from '@/features/offline/offline-badge';
import { AssigneeButton, CardFacts } from '@/features/production/card-facts';
import { StatusChip } from '@/features/production/status-chip';
import { detailsItem, useNextStepItems } from '@/features/production/status-items';
import { playFilm } from '@/features/reel/play-film-button';
import { Card } from '@/ui/card';
import { ArrowLeft, ArrowRight, Copy, Eye, Hash, Pencil, Play, Trash2 } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { ShotPicture } from './shot-picture';

export type ShotAction = 'rename' | 'duplicate' | 'earlier' | 'later' | 'place' | 'delete';

interface ShotCardProps {
  shot: Shot;
  shotCount: number;
  assignee: TeamMember | undefined;
  openNotes: number;
  /** For an admin. */
  onAction: ((action: ShotAction, shot: Shot) => void) | undefined;
}

export function ShotCard({ shot, shotCount, assignee, openNotes, onAction }: ShotCardProps) {
  const forAdmins = (action: ShotAction, item: Omit<MenuItem, 'onPress'>, isPossible = true): MenuItem[] =>
    onAction && isPossible ? [{ ...item, onPress: () => onAction(action, shot) }] : [];
  const menu = [
    ...useNextStepItems(shot, onAction ? 'admin' : 'artist'),
    detailsItem(shot),
    ...forAdmins('rename', { label: 'Rename', icon: Pencil }),
    ...forAdmins('duplicate', { label: 'Duplicate', icon: Copy }),
    ...forAdmins('earlier', { label: 'Move earlier', icon: ArrowLeft }, shot.position > 0),
    ...forAdmins('later', { label: 'Move later', icon: ArrowRight }, shot.position < shotCount - 1),
    ...forAdmins('place', { label: 'Move to…', icon: Hash }, shotCount > 2),
    { label: 'Watch', icon: Eye, onPress: () => router.navigate(`/shot/${shot.id}?watch=1`) },
    { label: 'Play from here', icon: Play, onPress: () => playFilm(shot.filmId, shot.id) },
    exportShotItem(shot),
    ...useKeepShotItems(shot),
    ...forAdmins('delete', { label: 'Delete', icon: Trash2, danger: true }),
  ];
  return (
    <Card
      id={shot.id}
      title={shot.name}
      chip={<StatusChip status={shot.status} />}
      detail={STAGE_NAMES[shot.stage]}
      action={<AssigneeButton shot={shot} assignee={assignee} canAssign={onAction !== undefined} />}
      picture={
        <>
          <ShotPicture shotId={shot.id} revision={shot.revision} />
          <ShotOfflineBadge shot={shot} />
          <CardFacts shot={shot} openNotes={openNotes} />
        </>
      }
      badge={durationLabel(shot.frameCount, shot.fps)}
      aside={<ShotPeople shotId={shot.id} />}
      onOpen={() => router.navigate(`/shot/${shot.id}`)}
      onStep={onAction && ((direction) => onAction(direction, shot))}
      menu={menu}
    />
  );
}
