import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { errorMessage } from '@/ui/error-message';
import { SwitchRow } from '@/ui/switch-row';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { ToggleButton } from '@/ui/toggle-button';
import { colors, sizes, space } from '@/ui/tokens';
import { chosenFor, FORMATS, FORMATS_OF, requestFor, scopesOf, SWITCHES, switchesOf } from './choices';
import type { DeviceExports } from './device-exports';
import { FrameFields, useFrameFields } from './frame-fields';
import { sendUnsentWork, UnsentWorkError } from './send-unsent-work';
import { closeExport, type Subject } from './subject';

export function ExportDialog({ subject, exports }: { subject: Subject; exports: DeviceExports }) {
  const session = useSession();
  const choices = useStore(exports.choices);
  const { scope, format, switches } = chosenFor(subject, choices);
  const { fields, check } = useFrameFields(subject, scope);
  const [isBusy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<unknown>();
  const isCancelled = useRef(false);
  const scopes = scopesOf(subject);
  // The dialog keeps its height from format to format, so that they stay under the finger.
  const mostSwitches = Math.max(...FORMATS_OF[scope].map((each) => switchesOf(scope, each).length));

  async function start({ withUnsentWork }: { withUnsentWork: boolean }): Promise<void> {
    const checked = check();
    if (!checked || isBusy) return;
    setBusy(true);
    setTrouble(undefined);
    try {
      if (withUnsentWork) await sendUnsentWork(session, subject);
      if (isCancelled.current) return;
      const path = subject.shot ? `/shots/${subject.shot.id}` : `/films/${subject.filmId}`;
      const id = await exports.start(path, requestFor(subject, choices, checked.frames));
      if (isCancelled.current) await exports.cancel(id);
      else closeExport();
    } catch (error) {
      setTrouble(error);
      setBusy(false);
    }
  }

  const submit = () => void start({ withUnsentWork: true });
  function cancel(): void {
    isCancelled.current = true;
    closeExport();
  }

  return (
    <Dialog
      title={`Export ${subject.name}`}
      onClose={cancel}
      closesFromOutside={!isBusy}
      actions={
        <>
          <Button label="Cancel" kind="quiet" onPress={cancel} />
          <Button label="Export" kind="primary" busy={isBusy} onPress={submit} />
        </>
      }
    >
      {scopes.length > 1 && (
        <Tabs tabs={scopes} selected={scope} onSelect={(next) => exports.choose({ scope: next })} />
      )}
      <FrameFields fields={fields} onSubmit={submit} />
      <View role="group" aria-label="Format" style={styles.format}>
        <View style={styles.formats}>
          {FORMATS_OF[scope].map((each) => (
            <ToggleButton
              key={each}
              label={FORMATS[each].name}
              on={each === format}
              onChange={() => exports.choose({ formats: { ...choices.formats, [scope]: each } })}
            />
          ))}
        </View>
        <Text size="small" secondary style={styles.detail}>
          {FORMATS[format].detail}
        </Text>
      </View>
      {mostSwitches > 0 && (
        <View style={{ minHeight: mostSwitches * sizes.target }}>
          {switches.map((name) => (
            <SwitchRow
              key={name}
              label={SWITCHES[name]}
              value={choices.switches[name] ?? false}
              onChange={(isOn) => exports.choose({ switches: { ...choices.switches, [name]: isOn } })}
            />
          ))}
        </View>
      )}
      {trouble !== undefined && (
        <Text role="alert" color={colors.danger}>
          {errorMessage(trouble)}
        </Text>
      )}
      {trouble instanceof UnsentWorkError && (
        <Button label="Export without that work" onPress={() => void start({ withUnsentWork: false })} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  format: { gap: space.sm },
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  detail: { minHeight: 32 },
});
