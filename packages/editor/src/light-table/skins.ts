import { onionEntryAt, type OnionEntry } from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from '../timeline/playback.ts';
import { artworkOf, nearestFirst, neighboursAt, type Artwork } from './neighbours.ts';
import type { Onion } from './onion-settings.ts';
import { Tracings } from './tracings.ts';

export interface Skin extends OnionEntry {
  readonly drawingId: string;
  readonly artwork: Artwork;
}

interface SkinParts extends Pick<Editing, 'graphics' | 'images' | 'previews' | 'cursor'> {
  readonly onion: Onion;
  readonly playback: Playback;
  readonly clock: Clock;
  readonly redraw: () => void;
}

/** The current drawing, and one more on each side, which is traced ahead so that a step finds its skins ready. */
const SPARE_PLACES = 3;

const isSameSkin = (one: Skin, other: Skin | undefined) =>
  (['drawingId', 'artwork', 'offset', 'opacity', 'colorHex'] as const).every(
    (field) => one[field] === other?.[field],
  );

export type Skins = ReturnType<typeof followSkins>;

/** Which drawings show as skins, nearest first, as the cursor and the settings change. */
export function followSkins(parts: SkinParts) {
  const { previews, cursor, onion, playback, redraw } = parts;
  const state = createStore<{ skins: readonly Skin[] }>(() => ({ skins: [] }));
  const tracings = new Tracings({
    ...parts,
    onTraced({ fingerprint }) {
      if (state.getState().skins.some(({ artwork }) => artwork.fingerprint === fingerprint)) redraw();
    },
  });

  function show(skins: readonly Skin[]): void {
    const shown = state.getState().skins;
    if (skins.length !== shown.length || !skins.every((skin, i) => isSameSkin(skin, shown[i])))
      state.setState({ skins });
  }

  function update(): void {
    const settings = onion.state.getState();
    const { sequence, drawing, frame } = cursor.current;
    if (!settings.enabled || playback.direction || !sequence || sequence.hidden) {
      // Playback has more use for the memory.
      tracings.want({ artworks: [], places: 1 });
      return show([]);
    }
    const within = (extra: number) =>
      nearestFirst(
        neighboursAt(previews.content, sequence, frame, -1, settings.before && settings.before + extra),
        neighboursAt(previews.content, sequence, frame, 1, settings.after && settings.after + extra),
      );
    tracings.want({
      artworks: within(1).map((neighbour) => artworkOf(neighbour.drawing)),
      kept: drawing && artworkOf(drawing),
      places: settings.before + settings.after + SPARE_PLACES,
    });
    show(
      within(0).map((neighbour) => ({
        ...onionEntryAt(settings, neighbour.offset),
        drawingId: neighbour.drawing.id,
        artwork: artworkOf(neighbour.drawing),
      })),
    );
  }

  const stops = [
    cursor.state.subscribe(update),
    onion.state.subscribe(update),
    playback.state.subscribe(update),
  ];
  return {
    state,
    /** None until it has been traced. */
    sheetsOf: ({ artwork }: Skin) => tracings.sheetsOf(artwork) ?? [],
    dispose(): void {
      for (const stop of stops) stop();
      tracings.dispose();
    },
  };
}
