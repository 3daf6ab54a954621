import type { StrokeToolName } from '@pegbar/editor';
import type { BrushTip } from '@pegbar/model';
import { BUILT_IN_TIPS } from '@pegbar/paint';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { pickImage } from '@/features/image-import/pick-image';
import { changeResource } from '@/features/server-data/change-resource';
import { useResource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { errorMessage } from '@/ui/error-message';
import { IconButton } from '@/ui/icon-button';
import { ImagePlus, Trash2 } from '@/ui/icons';
import { showToast } from '@/ui/toast';
import { colors, sizes, space } from '@/ui/tokens';
import { BrushPicture } from './brush-picture';
import { Tile } from './tile';

export const TIPS_PATH = '/brush-tips';

function TipTile({ tool, tipKey, name }: { tool: StrokeToolName; tipKey: string; name: string }) {
  const { settings } = useEditor();
  const selected = useStore(settings.state, (state) => state[tool].tipKey === tipKey);
  const subject = useMemo(() => ({ tipKey, width: 30, height: 30, hex: colors.text }), [tipKey]);
  return (
    <Tile
      aria-label={`${name} tip`}
      selected={selected}
      onPress={() => settings.adjust(tool, { tipKey })}
      style={styles.tip}
    >
      <BrushPicture subject={subject} />
    </Tile>
  );
}

export function TipChooser({ tool }: { tool: StrokeToolName }) {
  const { user } = useSession();
  const { settings, brushes } = useEditor();
  const ownTips = useResource<BrushTip[]>(TIPS_PATH).value ?? [];
  const tipKey = useStore(settings.state, (state) => state[tool].tipKey);
  const [deleting, setDeleting] = useState<string>();
  const adding = useMutation({
    mutationFn: (bytes: Uint8Array) =>
      changeResource(async () => settings.adjust(tool, { tipKey: await brushes.tips.add(user.id, bytes) })),
  });

  async function addFromPhoto(): Promise<void> {
    const file = await pickImage().catch((error: unknown) => showToast(errorMessage(error), { error: true }));
    if (file) adding.mutate(file.bytes);
  }

  const tips = [...BUILT_IN_TIPS, ...ownTips.map(({ key }, i) => ({ key, name: `Custom ${i + 1}` }))];
  return (
    <View style={styles.chooser}>
      <View role="radiogroup" aria-label="Tips" style={styles.tips}>
        {tips.map(({ key, name }) => (
          <TipTile key={key} tool={tool} tipKey={key} name={name} />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          label="Tip from a photo"
          icon={ImagePlus}
          busy={adding.isPending}
          onPress={addFromPhoto}
          style={styles.add}
        />
        {ownTips.some(({ key }) => key === tipKey) && (
          <IconButton label="Delete tip" icon={Trash2} onPress={() => setDeleting(tipKey)} />
        )}
      </View>
      {deleting !== undefined && (
        <ConfirmDialog
          danger
          title="Delete this tip?"
          message="Saved brushes that use it will draw with the round tip."
          confirmLabel="Delete"
          onConfirm={() => void changeResource(() => brushes.tips.remove(deleting))}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.sm, marginTop: space.sm, marginBottom: space.xs },
  tips: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  tip: { width: sizes.target, height: sizes.target },
  actions: { flexDirection: 'row', gap: space.sm },
  add: { flex: 1 },
});
