import type { ImportLoss } from '@pegbar/model';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { closeImport, useImportStep, type ImportStep } from './import-state';
import type { Progress } from './send-files';

const STAGES = {
  sending: 'Uploading',
  waiting: 'Waiting for the server',
  reading: 'Reading',
  storing: 'Saving',
};

function ProgressLine({ stage, done, total }: Progress) {
  const count = total
    ? ` ${Math.floor((100 * Math.min(done, total)) / total)} %`
    : done > 0
      ? ` frame ${done}`
      : '';
  return (
    <View style={styles.list}>
      <Text secondary tabular>{`${STAGES[stage]}…${count}`}</Text>
      <ProgressBar label={STAGES[stage]} done={total ? Math.min(done, total) : 0} total={total || 1} />
    </View>
  );
}

/** Layers that lost the same thing share a line. */
function LossList({ losses }: { losses: readonly ImportLoss[] }) {
  const places = new Map<string, Set<string>>();
  for (const { where, message } of losses) places.set(message, (places.get(message) ?? new Set()).add(where));
  return (
    <>
      <Text secondary>Some of it could not be kept as it was.</Text>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        role="list"
        aria-label="What changed"
        style={styles.losses}
        contentContainerStyle={styles.list}
      >
        {[...places].map(([message, names]) => (
          <View key={message} role="listitem">
            <Text strong selectable>
              {[...names].join(', ')}
            </Text>
            <Text secondary selectable>
              {message}
            </Text>
          </View>
        ))}
      </ScrollView>
    </>
  );
}

function StepBody({ step }: { step: ImportStep }) {
  if (step.kind === 'working') return <ProgressLine {...step.progress} />;
  if (step.kind === 'done') return <LossList losses={step.losses} />;
  if (step.kind === 'failed')
    return (
      <Text secondary role="alert">
        {step.message}
      </Text>
    );
  return step.choices.map(({ label, detail, onPress }) => (
    <View key={label} style={styles.choice}>
      <Button label={label} onPress={onPress} />
      <Text size="small" secondary>
        {detail}
      </Text>
    </View>
  ));
}

const CLOSE_LABELS = { asking: 'Cancel', working: 'Cancel', failed: 'Close', done: 'Done' };

/** Every screen that can import has one. Leaving the screen cancels the import. */
export function ImportDialog() {
  const step = useImportStep((state) => state.step);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? closeImport : undefined), [isFocused]);
  if (!step || !isFocused) return null;
  return (
    <Dialog
      key={step.kind}
      title={step.title}
      onClose={closeImport}
      closesFromOutside={step.kind === 'asking'}
      actions={
        <>
          <Button
            label={CLOSE_LABELS[step.kind]}
            kind={step.kind === 'done' ? 'primary' : 'secondary'}
            onPress={closeImport}
          />
          {step.kind === 'failed' && step.retry && (
            <Button label="Try again" kind="primary" onPress={step.retry} />
          )}
        </>
      }
    >
      <StepBody step={step} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  losses: { maxHeight: 320 },
  choice: { gap: space.xs },
});
