import { nameSchema, type FilmInput } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PromptDialog } from '@/ui/prompt-dialog';
import { Text } from '@/ui/text';
import { ToggleButton } from '@/ui/toggle-button';
import { space } from '@/ui/tokens';

const SIZES = [
  { name: '720p', width: 1280, height: 720 },
  { name: '1080p', width: 1920, height: 1080 },
  { name: 'Square', width: 1080, height: 1080 },
  { name: 'Vertical', width: 1080, height: 1920 },
] as const;

interface NewFilmDialogProps {
  onCreate: (film: FilmInput) => Promise<void>;
  onClose: () => void;
}

export function NewFilmDialog({ onCreate, onClose }: NewFilmDialogProps) {
  const [chosen, setChosen] = useState<(typeof SIZES)[number]>(SIZES[0]);
  const { width, height } = chosen;
  return (
    <PromptDialog
      title="New film"
      label="Title"
      submitLabel="Create"
      schema={nameSchema}
      onSubmit={(title) => onCreate({ title, width, height })}
      onClose={onClose}
    >
      <View role="group" aria-label="Size" style={styles.size}>
        <Text size="small" secondary tabular>
          Size: {width} × {height} pixels. It cannot be changed later.
        </Text>
        <View style={styles.choices}>
          {SIZES.map((size) => (
            <ToggleButton
              key={size.name}
              label={size.name}
              on={size === chosen}
              onChange={() => setChosen(size)}
            />
          ))}
        </View>
      </View>
    </PromptDialog>
  );
}

const styles = StyleSheet.create({
  size: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
