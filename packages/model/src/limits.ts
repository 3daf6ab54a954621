export const LIMITS = {
  nameCharacters: 80,
  briefCharacters: 2_000,
  membersInFilm: 50,
  shotsInFilm: 2_000,
  sequencesInShot: 64,
  drawingsInShot: 10_000,
  layersInDrawing: 256,
  groupNesting: 16,
  holdFrames: 240,
  /** An hour. */
  cutFrames: 86_400,
  /** In one sequence, or the camera. */
  keysInTrack: 1_000,
  keyOffsetPx: 100_000,
  /** Times larger, or smaller. */
  keyScale: 100,
  keyDegrees: 36_000,
  parallax: 4,
  shotSidePx: 4_096,
  bitmapSidePx: 8_192,
  bitmapBytes: 64 * 1024 * 1024,
  brushWidthPx: 1_024,
  tipSidePx: 1_024,
  tipBytes: 8 * 1024 * 1024,
  tipsOfUser: 200,
  presetsOfUser: 500,
  modelSheetsInFilm: 200,
  /** The app shrinks a larger image to this. */
  modelSheetSidePx: 3_072,
  colorsInPalette: 1_000,
  importedImageMegapixels: 200,
  /** As in a JPEG. Shrinking takes memory for each pixel of a row, however few rows there are. */
  importedImageSidePx: 65_500,
  importedImageBytes: 128 * 1024 * 1024,
  importedSoundBytes: 1024 * 1024 * 1024,
  /** Any other imported file, and all that is in an archive. */
  importedFileBytes: 1024 * 1024 * 1024,
  unpackedBytes: 4 * 1024 * 1024 * 1024,
  paletteFileBytes: 4 * 1024 * 1024,
  brushFileBytes: 256 * 1024 * 1024,
  soundMinutes: 60,
  soundClipsInShot: 64,
  soundOffsetFrames: 1_000_000,
  /** Twice the recorded amplitude. */
  soundLevel: 2,
  onionSkinsASide: 6,
  notesInShot: 5_000,
  repliesToNote: 200,
  noteCharacters: 4_000,
  noteFrame: 10_000_000,
  opsInBatch: 500,
  /** Counts each step of a `together` op. */
  stepsInBatch: 5_000,
} as const;

export const SHOT_DEFAULTS = { fps: 24, width: 1280, height: 720 } as const;
