import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TextField } from '@/ui/text-field';

/** The plain number pads have no minus sign. */
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

interface NumberFieldProps {
  label: string;
  value: number;
  least: number;
  most: number;
  editable: boolean;
  onCommit: (value: number) => void;
}

function numberIn(text: string): number {
  const plain = text
    .replace(/[\s%°]/g, '')
    .replace(',', '.')
    .replace('−', '-');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

export function NumberField({ label, value, least, most, editable, onCommit }: NumberFieldProps) {
  // What was typed belongs to the frame where typing began, though the tap that ends it may move the playhead.
  const [draft, setDraft] = useState<{ text: string; commit: typeof onCommit; isRefused?: boolean }>();

  function finish(): void {
    if (!draft) return;
    const typed = numberIn(draft.text);
    if (!(typed >= least && typed <= most)) return setDraft({ ...draft, isRefused: true });
    setDraft(undefined);
    draft.commit(typed);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={draft?.text ?? String(Math.round(value * 100) / 100)}
        error={draft?.isRefused ? `Use ${least} to ${most}.` : undefined}
        editable={editable}
        keyboardType={KEYPAD}
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={(text) =>
          setDraft({ text, commit: draft && !draft.isRefused ? draft.commit : onCommit })
        }
        onSubmit={finish}
        onBlur={finish}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, minWidth: 0 } });
