import { modelSheetsPath, type ModelSheet } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useFilmChannel } from '@/features/live/film-channel';
import { useResource } from '@/features/server-data/resource';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { GripVertical, ImagePlus, Images, MoveDiagonal2, X } from '@/ui/icons';
import { LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { colors, floatingSurface, sizes, space } from '@/ui/tokens';
import { Grip } from './grip';
import { SheetGrid } from './sheet-grid';
import { SheetMenuButton } from './sheet-menu-button';
import { SheetNote, SheetTrouble } from './sheet-notes';
import { SheetPicture, ZoomButtons } from './sheet-picture';
import { useAddSheets } from './use-add-sheets';
import { frameOn, moved, resized, toggleSheetWindow, useSheetWindow } from './window-state';

/** The film's sheets, as others change them. All of them are fetched, so that each shows offline. */
function useSheets(filmId: string) {
  const { modelSheets } = useEditor();
  const list = useResource<ModelSheet[]>(modelSheetsPath(filmId));
  useFilmChannel(filmId);
  useEffect(() => {
    // The sheet that is shown says so itself if it cannot be had.
    if (list.value) modelSheets.download(list.value).catch(() => undefined);
  }, [modelSheets, list.value]);
  return list;
}

function OpenWindow({ room }: { room: Size }) {
  const { replica, preferences } = useEditor();
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const railSide = useStore(preferences, (state) => state.railSide);
  const { frame: wanted, sheetId } = useSheetWindow();
  const { value: sheets, error, retry } = useSheets(filmId);
  const { isAdding, add } = useAddSheets();
  const sheet = sheets?.find(({ id }) => id === sheetId) ?? sheets?.[0];
  const frame = frameOn(room, railSide, wanted);
  const [isChoosing, setChoosing] = useState(false);
  function choose(id: string): void {
    useSheetWindow.setState({ sheetId: id });
    setChoosing(false);
  }

  return (
    <View
      role="region"
      aria-label="Model sheets"
      style={[styles.window, { left: frame.x, top: frame.y, width: frame.width, height: frame.height }]}
    >
      <View style={styles.bar}>
        <Grip testID="sheet-move-grip" frame={frame} change={moved} style={styles.title}>
          <View>
            <Icon icon={GripVertical} size={sizes.smallIcon} color={colors.textSecondary} />
          </View>
          <Text strong role="heading" numberOfLines={1} style={styles.name}>
            {sheet?.name ?? 'Model sheets'}
          </Text>
        </Grip>
        {sheet && isAdding && <ActivityIndicator aria-label="Adding" color={colors.icon} />}
        {sheet && <SheetMenuButton key={sheet.id} sheet={sheet} onAdd={add} />}
        <IconButton label="Close model sheets" icon={X} onPress={toggleSheetWindow} />
      </View>
      {sheets && sheet && isChoosing ? (
        <SheetGrid sheets={sheets} shownId={sheet.id} width={frame.width} onChoose={choose} />
      ) : sheet ? (
        <SheetPicture bitmapKey={sheet.bitmapKey} />
      ) : sheets ? (
        <SheetNote text="Keep characters and props on model. The whole team sees the images that you add, and can pick colours from them.">
          <Button kind="primary" icon={ImagePlus} label="Add model sheets" busy={isAdding} onPress={add} />
        </SheetNote>
      ) : error ? (
        <SheetTrouble error={error} onRetry={retry} />
      ) : (
        <LoadingState label="Loading…" />
      )}
      {sheet && (
        <View style={styles.bar}>
          <IconButton
            label="Choose a sheet"
            icon={Images}
            open={isChoosing}
            onPress={() => setChoosing(!isChoosing)}
          />
          {isChoosing ? (
            <IconButton label="Add model sheets" icon={ImagePlus} disabled={isAdding} onPress={add} />
          ) : (
            <ZoomButtons />
          )}
          <Grip
            testID="sheet-size-grip"
            frame={frame}
            change={(start, by) => resized(start, by, room)}
            style={styles.corner}
          >
            <Icon icon={MoveDiagonal2} size={sizes.smallIcon} color={colors.textSecondary} />
          </Grip>
        </View>
      )}
    </View>
  );
}

/** Floats over the canvas and the timeline, since a short screen's canvas alone has no room for it. */
export function SheetWindow() {
  const isOpen = useSheetWindow((state) => state.isOpen);
  const { width, height } = useWindowDimensions();
  const [room, setRoom] = useState<Size>({ width, height });
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {isOpen && <OpenWindow room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  window: { ...floatingSurface, position: 'absolute', overflow: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    height: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    cursor: 'pointer',
  },
  name: { flexShrink: 1 },
  corner: {
    width: sizes.target,
    height: sizes.target,
    marginLeft: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
