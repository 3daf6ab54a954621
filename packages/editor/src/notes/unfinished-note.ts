import type { NoteAnchor } from '@pegbar/model';
import type { DeviceStore } from '@pegbar/sync';
import type { Mark } from './draw-over-pad.ts';

interface UnfinishedNote {
  readonly anchor: NoteAnchor;
  readonly text: string;
  readonly marks: readonly Mark[];
}

/** A shot's note that was begun and neither added nor discarded, as when the app was closed. */
export function unfinishedNote(store: DeviceStore, shotId: string) {
  const folder = `unfinished-note/shot/${shotId}/`;
  const [wordsKey, marksKey] = [`${folder}words`, `${folder}marks`];
  // On a full device the note lasts only while it is open, and adding it says so.
  const write = (change: Parameters<DeviceStore['write']>[0]) => store.write(change).catch(() => false);
  return {
    async load(): Promise<UnfinishedNote | undefined> {
      const [words, marks = '[]'] = await Promise.all([store.get(wordsKey), store.get(marksKey)]);
      if (words === undefined) return undefined;
      const note = {
        ...(JSON.parse(words as string) as UnfinishedNote),
        marks: JSON.parse(marks as string) as Mark[],
      };
      return note.text.trim() !== '' || note.marks.length > 0 ? note : undefined;
    },
    /** The marks are apart, so that typing does not write them again. */
    keep(words: Omit<UnfinishedNote, 'marks'>, marks?: readonly Mark[]): void {
      const ofMarks = marks ? [[marksKey, JSON.stringify(marks)] as const] : [];
      void write({ put: [[wordsKey, JSON.stringify(words)], ...ofMarks] });
    },
    forget: () => write({ remove: [wordsKey, marksKey] }),
  };
}
