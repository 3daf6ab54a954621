// Where the device's store keeps what. A file's "name" is what a shot or an op calls it: a bitmap's key, or a sound's.

export const PNGS = 'png/';
export const SOUNDS = 'sound/';
export const THUMBNAILS = 'thumbnail/';
/** The files that count towards the limit. */
export const FILE_PREFIXES = [PNGS, SOUNDS, THUMBNAILS];

export const JOURNAL = 'journal/';
export const PATCHES = 'patch/';
export const UNSENT = 'unsent/';
export const NOTE_OUTBOX = 'note-outbox/';
/** Work that the server does not have. A shot's id comes next in each key. */
export const WORK_PREFIXES = ['outbox/', 'before-restore/', NOTE_OUTBOX];

export const COPIES = 'shot/';
export const KEPT_SHOTS = 'kept/shot/';
export const KEPT_FILMS = 'kept/film/';
export const HOLDS = 'held/';

export const soundtrackKey = (shotId: string) => `soundtrack/${shotId}`;
/** The server's last answer to a GET. */
export const resourceKey = (path: string) => `resource:${path}`;

export const notesPath = (shotId: string) => `/shots/${shotId}/notes`;

export const startsWithAny = (key: string, prefixes: readonly string[]) =>
  prefixes.some((prefix) => key.startsWith(prefix));

const FILE_NAME = /films\/[\w-]+\/(?:layers\/[\w-]+\/\d+\.png|draw-overs\/[\w-]+\.png|sounds\/[\w-]+)/g;

/** Searching the text is quicker than parsing it, and cannot miss a field that an op or a record gains later. */
export function namesIn(json: string): string[] {
  return json.match(FILE_NAME) ?? [];
}

/** A thumbnail goes by its shot's id. */
export function nameOf(storeKey: string): string {
  return namesIn(storeKey)[0] ?? idIn(storeKey);
}

/** From a key such as `outbox/{id}/…`. */
export function idIn(storeKey: string): string {
  return storeKey.split('/')[1]!;
}
