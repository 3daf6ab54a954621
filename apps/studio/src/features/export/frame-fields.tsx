import type { FrameRange } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/tokens';
import type { Scope } from './choices';
import type { Subject } from './subject';

const LABELS = { frame: 'Frame number', first: 'First frame', last: 'Last frame' } as const;
type Field = keyof typeof LABELS;
const FIELDS_OF: Partial<Record<Scope, readonly Field[]>> = { Frame: ['frame'], Range: ['first', 'last'] };

/** The frame numbers that a scope needs. They start at the editor's playhead and range. */
export function useFrameFields({ shot, place }: Subject, scope: Scope) {
  const end = Math.max(1, shot?.frameCount ?? 1);
  const within = (frame: number) => String(Math.min(frame, end));
  const [texts, setTexts] = useState({
    frame: within(place?.frame ?? 1),
    first: within(place?.range?.first ?? 1),
    last: within(place?.range?.last ?? end),
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const names = FIELDS_OF[scope] ?? [];

  function errorIn(field: Field): string | undefined {
    const least = field === 'last' && !errorIn('first') ? Number(texts.first) : 1;
    const value = /^\s*\d+\s*$/.test(texts[field]) ? Number(texts[field]) : 0;
    return value >= least && value <= end ? undefined : `Use a frame from ${least} to ${end}.`;
  }

  return {
    fields: names.map((name) => ({
      label: LABELS[name],
      value: texts[name],
      error: showsErrors ? errorIn(name) : undefined,
      onChangeText: (text: string) => setTexts({ ...texts, [name]: text }),
    })),
    /** Gives nothing, and shows why, if a field is wrong. */
    check: (): { frames: FrameRange | undefined } | undefined => {
      setShowsErrors(true);
      if (names.some(errorIn)) return undefined;
      const [first, last = first] = names.map((name) => Number(texts[name]));
      return { frames: first && last ? { first, last } : undefined };
    },
  };
}

interface FrameFieldsProps {
  fields: ReturnType<typeof useFrameFields>['fields'];
  onSubmit: () => void;
}

export function FrameFields({ fields, onSubmit }: FrameFieldsProps) {
  if (fields.length === 0) return null;
  return (
    <View style={styles.row}>
      {fields.map((field) => (
        <View key={field.label} style={styles.field}>
          <TextField {...field} inputMode="numeric" selectTextOnFocus onSubmit={onSubmit} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, field: { flex: 1 } });
