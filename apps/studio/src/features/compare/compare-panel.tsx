import type { Shot, ShotSoundtrack, Version } from '@pegbar/model';
import { useRefreshEvery } from '@/features/films/use-refresh-every';
import { useResource } from '@/features/server-data/resource';
import { History } from '@/ui/icons';
import { LargePanel } from '@/ui/large-panel';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { Comparison } from './comparison';

/** Work that is saved meanwhile shows in "Now". */
const REFRESH_MS = 3_000;

interface ComparePanelProps {
  shotId: string;
  /** The one to start with, against the shot as last saved. */
  versionId?: string | undefined;
  frame?: number | undefined;
  onClose: () => void;
}

/** Two versions of a shot in step. It needs no open editor. */
export function ComparePanel({ shotId, versionId, frame = 1, onClose }: ComparePanelProps) {
  const shot = useResource<Shot>(`/shots/${shotId}`);
  const versions = useResource<Version[]>(`/shots/${shotId}/versions`);
  const sound = useResource<ShotSoundtrack>(`/shots/${shotId}/soundtrack`);
  useRefreshEvery(REFRESH_MS, shot);
  // Leaving a shot keeps a version, so the newest is usually the same as now.
  const firstVersionId = versionId ?? (versions.value?.[1] ?? versions.value?.[0])?.id;
  const failed = [shot, versions, sound].filter(({ value, error }) => error && !value);

  return (
    <LargePanel title="Compare versions" subtitle={shot.value?.name} onClose={onClose}>
      {shot.value && versions.value && sound.value && firstVersionId ? (
        <Comparison
          key={firstVersionId}
          shot={shot.value}
          versions={versions.value}
          soundtrack={sound.value.soundtrack}
          firstVersionId={firstVersionId}
          firstFrame={frame}
        />
      ) : failed[0] ? (
        <ErrorState error={failed[0].error} onRetry={() => failed.forEach(({ retry }) => retry())} />
      ) : versions.value?.length === 0 ? (
        <EmptyState
          icon={History}
          title="No versions yet"
          message="One is kept every ten minutes of work, and when someone leaves the shot changed."
        />
      ) : (
        <LoadingState label="Loading the versions" />
      )}
    </LargePanel>
  );
}
