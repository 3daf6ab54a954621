import { isUnfinished } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SAVES_BY } from '@/platform/save-file';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { IconButton } from '@/ui/icon-button';
import { TriangleAlert, X } from '@/ui/icons';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import type { DeviceExports, FollowedExport } from './device-exports';

const WORDS = {
  sharing: { action: 'Share', saved: 'Ready' },
  downloading: { action: 'Download', saved: 'Downloaded' },
}[SAVES_BY];

function sizeLabel(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}

function statusOf({ job, transfer, isSaved }: FollowedExport, isOffline: boolean): string {
  if (transfer) return 'Downloading…';
  if (!isUnfinished(job)) return `${isSaved ? WORDS.saved : 'Ready'} · ${sizeLabel(job.sizeBytes ?? 0)}`;
  if (isOffline) return 'Waiting for the server to answer…';
  return job.status === 'queued' ? 'Waiting for its turn…' : 'Exporting…';
}

function Losses({ job: { losses, fileName } }: Pick<FollowedExport, 'job'>) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (losses.length === 0) return null;
  return (
    <>
      <Button
        icon={TriangleAlert}
        label={`${counted(losses.length, 'thing')} could not be kept`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={`Not kept in ${fileName}`}
          onClose={close}
          actions={<Button label="Close" onPress={close} />}
        >
          {losses.map(({ where, message }, index) => (
            <View key={index}>
              <Text strong>{where}</Text>
              <Text secondary>{message}</Text>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

interface ExportCardProps {
  followed: FollowedExport;
  isOffline: boolean;
  exports: DeviceExports;
}

export function ExportCard({ followed, isOffline, exports }: ExportCardProps) {
  const { job, transfer } = followed;
  const failure = job.failure ?? followed.trouble;
  const isBusy = isUnfinished(job) || transfer !== undefined;
  const cancel = () => (transfer ? transfer.stop.abort() : void exports.cancel(job.id));
  return (
    <View role="group" aria-label={job.fileName} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text strong numberOfLines={1}>
            {job.fileName}
          </Text>
          {failure === undefined ? (
            <Text role="status" size="small" secondary>
              {statusOf(followed, isOffline)}
            </Text>
          ) : (
            <Text role="alert" size="small" color={colors.danger}>
              {failure}
            </Text>
          )}
          {isBusy && (
            <ProgressBar
              label="Export progress"
              done={Math.round(100 * (transfer?.fraction ?? job.progress))}
              total={100}
            />
          )}
        </View>
        {isBusy && <Button label="Cancel" kind="quiet" onPress={cancel} />}
        {!isBusy && job.status === 'done' && (
          <Button
            label={WORDS.action}
            kind={followed.isSaved ? 'quiet' : 'primary'}
            onPress={() => void exports.save(job.id)}
          />
        )}
        {!isBusy && <IconButton label="Dismiss" icon={X} onPress={() => exports.dismiss(job.id)} />}
      </View>
      <Losses job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs, paddingVertical: space.xs, paddingHorizontal: space.md },
});
