import {
  framesInSound,
  LIMITS,
  nameFromText,
  placeLast,
  type Soundtrack,
  type SoundTrack,
} from '@pegbar/model';
import { UnreachableError, type ServerApi } from '@pegbar/sync';
import type { Editing } from '../editing/editing.ts';
import type { FilmSoundtrack } from './film-soundtrack.ts';

export interface SoundFile {
  readonly name: string;
  readonly sizeBytes: number;
  /** A browser's file stays a Blob, which is sent without being held in memory. */
  read(): Promise<Uint8Array | Blob>;
}

interface ImportParts {
  readonly editing: Editing;
  readonly api: ServerApi;
  readonly soundtrack: FilmSoundtrack;
  readonly fps: number;
  /** Aborted when the shot closes. */
  readonly closed: AbortSignal;
}

/** Both imports throw a sentence for the user, and change nothing once their `signal` is aborted. */
export function soundImports({ editing, api, soundtrack, fps, closed }: ImportParts) {
  const { previews, cursor, queue, history, newId } = editing;

  async function upload(file: SoundFile, signal: AbortSignal | undefined): Promise<Soundtrack | undefined> {
    if (file.sizeBytes > LIMITS.importedSoundBytes) {
      throw new Error(`A sound file holds at most ${LIMITS.importedSoundBytes / 2 ** 30} GB.`);
    }
    try {
      const sound = await api.uploadSound(previews.content.filmId, await file.read(), signal);
      return signal?.aborted ? undefined : { name: nameFromText(file.name) ?? 'Sound', sound };
    } catch (error) {
      if (signal?.aborted) return undefined;
      const isOffline = error instanceof UnreachableError && !error.timedOut;
      throw isOffline
        ? new Error('The server converts sound, and it cannot be reached.', { cause: error })
        : error;
    }
  }

  return {
    /** Gives the new clip, which starts where the playhead was. */
    importClip: async (file: SoundFile, signal?: AbortSignal): Promise<SoundTrack | undefined> => {
      const offsetFrames = 1 - cursor.current.frame;
      const uploaded = await upload(file, signal);
      if (!uploaded) return undefined;
      if (closed.aborted) throw new Error('Its shot was closed first.');
      const outFrame = framesInSound(uploaded.sound, fps);
      const clip = { ...uploaded, id: newId(), offsetFrames, inFrame: 1, outFrame, muted: false, level: 1 };
      return new Promise((resolve) => {
        queue.add(() => {
          const place = placeLast(previews.content.soundClips);
          resolve(history.commit({ type: 'addSoundClip', place, clip }) ? clip : undefined);
        });
      });
    },

    importSoundtrack: async (file: SoundFile, signal?: AbortSignal): Promise<void> => {
      const uploaded = await upload(file, signal);
      if (uploaded) await soundtrack.change(uploaded);
    },
  };
}
