import { durationLabel, type Shot } from '@pegbar/model';
import { router } from 'expo-router';
import { exportShotItem } from '@/features/export/subject';
import { ShotPeople } from '@/features/live/shot-people';
import { useKeepShotItems } from '@/features/offline/keep-items';
import { ShotOfflineBadge } from '@/features/offline/offline-badge';
import { Card } from '@/ui/card';
import { ArrowLeft, ArrowRight, Copy, Eye, Hash, Pencil, Trash2 } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { timeAgo } from '@/ui/wording';
import { ShotPicture } from './shot-picture';

export type ShotAction = 'rename' | 'duplicate' | 'earlier' | 'later' | 'place' | 'delete';

interface ShotCardProps {
  shot: Shot;
  shotCount: number;
  /** For an admin. */
  onAction: ((action: ShotAction, shot: Shot) => void) | undefined;
}

export function ShotCard({ shot, shotCount, onAction }: ShotCardProps) {
  const forAdmins = (action: ShotAction, item: Omit<MenuItem, 'onPress'>, isPossible = true): MenuItem[] =>
    onAction && isPossible ? [{ ...item, onPress: () => onAction(action, shot) }] : [];
  const menu = [
    ...forAdmins('rename', { label: 'Rename', icon: Pencil }),
    ...forAdmins('duplicate', { label: 'Duplicate', icon: Copy }),
    ...forAdmins('earlier', { label: 'Move earlier', icon: ArrowLeft }, shot.position > 0),
    ...forAdmins('later', { label: 'Move later', icon: ArrowRight }, shot.position < shotCount - 1),
    ...forAdmins('place', { label: 'Move to…', icon: Hash }, shotCount > 2),
    { label: 'Watch', icon: Eye, onPress: () => router.navigate(`/shot/${shot.id}?watch=1`) },
    exportShotItem(shot),
    ...useKeepShotItems(shot),
    ...forAdmins('delete', { label: 'Delete', icon: Trash2, danger: true }),
  ];
  return (
    <Card
      id={shot.id}
      title={shot.name}
      detail={`Changed ${timeAgo(shot.updatedAt)}`}
      picture={
        <>
          <ShotPicture shotId={shot.id} revision={shot.revision} />
          <ShotOfflineBadge shot={shot} />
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
