import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '@/ui/text-field';
import { useShade } from './picker-state';
import { typedHex, withHex } from './shade';

const HEX_FORM = 'Enter three or six hex digits, such as #3A7BD5.';

interface Draft {
  readonly text: string;
  /** The colour that it was typed over. Once that changes, the draft is stale. */
  readonly over: string;
  readonly refused?: boolean;
}

export function HexField({ leading }: { leading: ReactNode }) {
  const [shade, setShade] = useShade();
  const [draft, setDraft] = useState<Draft>();
  if (draft && draft.over !== shade.hex) setDraft(undefined);

  function type(text: string): void {
    // Three digits may be the start of six, so they wait for Enter.
    const hex = text.replaceAll(/[\s#]/g, '').length === 6 ? typedHex(text) : undefined;
    if (hex) setShade(withHex(shade, hex));
    setDraft({ text, over: hex ?? shade.hex });
  }

  function finish(): void {
    if (!draft) return;
    const hex = typedHex(draft.text);
    if (hex) setShade(withHex(shade, hex));
    setDraft(hex ? undefined : { ...draft, refused: true });
  }

  return (
    <TextField
      label="Hex"
      leading={leading}
      value={draft?.text ?? shade.hex}
      error={draft?.refused ? HEX_FORM : undefined}
      onChangeText={type}
      onSubmit={finish}
      onBlur={finish}
      selectTextOnFocus
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { width: 136 } });
