import type { ShotDocument } from '@pegbar/formats';
import type { FilmFacts } from '@pegbar/formats/shot-folder';
import type { PortableNote, Shot, ShotContent, Soundtrack } from '@pegbar/model';

export interface ShotSource {
  readonly shot: Shot;
  readonly content: ShotContent;
  /** Only for a `.pegbar`. No other export has them. */
  readonly notes?: readonly PortableNote[] | undefined;
}

export interface FilmSource {
  readonly facts: FilmFacts;
  readonly soundtrack: Soundtrack | null;
  /** Those that are exported, in order, each with the length of the shots before it. */
  readonly shots: readonly { readonly id: string; readonly placeFrames: number }[];
}

export interface Sources {
  readonly film: FilmSource;
  readonly shots: ReadonlyMap<string, ShotSource>;
}

export function documentsOf({ film, shots }: Sources, readFile: ShotDocument['readFile']): ShotDocument[] {
  const soundtrack = film.soundtrack ?? undefined;
  return film.shots.map(({ id, placeFrames }) => {
    const { shot, content, notes } = shots.get(id)!;
    const { name, width, height, fps, stage, status, dueDate, brief } = shot;
    const production = { stage, status, dueDate, brief };
    const offsetFrames = content.soundtrackUse.offsetFrames ?? (soundtrack ? placeFrames : null);
    const soundtrackUse = { ...content.soundtrackUse, offsetFrames };
    return {
      name,
      width,
      height,
      fps,
      production,
      content: { ...content, soundtrackUse },
      notes,
      soundtrack,
      readFile,
    };
  });
}
