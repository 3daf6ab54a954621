import {
  cutFramesSchema,
  drawingFieldsSchema,
  drawOverSchema,
  EASINGS,
  filmColorInputSchema,
  keySchema,
  keysSchema,
  layerFieldsSchema,
  LIMITS,
  motionSettingsSchema,
  nameSchema,
  NEW_PRODUCTION,
  noteAnchorSchema,
  noteTextSchema,
  productionSchema,
  sequenceFieldsSchema,
  SHOT_DEFAULTS,
  sideSchema,
  soundClipFieldsSchema,
  soundSchema,
  soundtrackUseSchema,
  timestampSchema,
  type ModelSheetInput,
} from '@pegbar/model';
import { z } from 'zod';
import { anyCaseObject, anyCaseWord, listOf } from '../json-text/index.ts';

// The records' own schemas, with files in place of keys. So a field that the model gains is stored too.

/** Raise it when an older Pegbar would misread a new file, and keep reading the older ones. */
export const FORMAT_VERSION = 1;
export const SHOT_FILE = 'shot.json';
export const FILM_FILE = 'film.json';

/** Names a layer within its drawing. A record gets a new id each time that it is read. */
const label = z.union([z.string(), z.number()]).transform(String).optional();
const name = z.string().optional();

const layerFields = layerFieldsSchema.omit({ bitmapKey: true }).shape;
const layerSchema = anyCaseObject({
  ...layerFields,
  name,
  id: label,
  parentGroupId: label,
  maskOf: label,
  conflictOf: label,
  kind: anyCaseWord(layerFields.kind),
  blendMode: anyCaseWord(layerFields.blendMode),
  file: z.string().optional(),
});
export type StoredLayer = z.output<typeof layerSchema>;

const drawingFields = drawingFieldsSchema.omit({ id: true, celId: true }).shape;
const drawingSchema = anyCaseObject({
  ...drawingFields,
  mark: anyCaseWord(drawingFields.mark),
  /** Drawings of a shot that have the same one are linked. */
  cel: label,
  layers: listOf(layerSchema),
});
export type StoredDrawing = z.output<typeof drawingSchema>;

/** "ease-in" is easeIn. "ease" and "easeInOut" are other programs' words for eased. */
function easingAsOurs(word: unknown): unknown {
  const letters = typeof word === 'string' ? word.toLowerCase().replace(/[^a-z]/g, '') : undefined;
  if (letters === 'ease' || letters === 'easeinout') return 'eased';
  return EASINGS.find((easing) => easing.toLowerCase() === letters) ?? word;
}

const storedKeysSchema = listOf(
  anyCaseObject({
    ...keySchema.shape,
    easing: z.preprocess(easingAsOurs, keySchema.shape.easing),
  }),
)
  .transform((keys): z.input<typeof keysSchema> => keys.toSorted((a, b) => a.frame - b.frame))
  .pipe(keysSchema);

const sequenceSchema = anyCaseObject({
  ...sequenceFieldsSchema.omit({ id: true }).shape,
  keys: storedKeysSchema,
  pivot: anyCaseObject(motionSettingsSchema.shape.pivot.shape).optional(),
  name,
  drawings: listOf(drawingSchema),
});

const storedSoundSchema = anyCaseObject({ folder: z.string(), samples: soundSchema.shape.samples });
export type StoredSound = z.output<typeof storedSoundSchema>;

const soundClipSchema = anyCaseObject({
  ...soundClipFieldsSchema.omit({ id: true }).shape,
  sound: storedSoundSchema,
}).refine(({ inFrame, outFrame }) => inFrame <= outFrame, 'A sound must keep at least one frame.');

const writing = {
  author: nameSchema.nullable().default(null),
  text: noteTextSchema.default(''),
  createdAt: timestampSchema.optional(),
};
const noteSchema = anyCaseObject({
  ...writing,
  frame: noteAnchorSchema.shape.frame,
  sequence: z.int().min(1).optional(),
  drawingDeleted: z.boolean().default(false),
  resolved: z.boolean().default(false),
  drawOver: anyCaseObject({ file: z.string(), transform: drawOverSchema.shape.transform }).optional(),
  replies: listOf(anyCaseObject(writing)).refine(
    ({ length }) => length <= LIMITS.repliesToNote,
    `A note has at most ${LIMITS.repliesToNote} replies.`,
  ),
});

const soundtrack = anyCaseObject({ name: nameSchema, sound: storedSoundSchema }).optional();
const use = soundtrackUseSchema.shape;
const production = productionSchema.shape;
const size = {
  width: sideSchema.default(SHOT_DEFAULTS.width),
  height: sideSchema.default(SHOT_DEFAULTS.height),
};

export const versionSchema = anyCaseObject({ version: z.unknown().optional() });

export const storedShotSchema = anyCaseObject({
  name,
  ...size,
  fps: z.int().min(1).max(240).default(SHOT_DEFAULTS.fps),
  cutFrames: cutFramesSchema.nullable().default(null),
  production: anyCaseObject({
    stage: production.stage.default(NEW_PRODUCTION.stage),
    status: production.status.default(NEW_PRODUCTION.status),
    dueDate: production.dueDate.default(null),
    brief: production.brief.default(''),
  }).optional(),
  camera: storedKeysSchema,
  sequences: z.array(z.unknown(), 'List the sequences of the shot.').pipe(listOf(sequenceSchema).unwrap()),
  soundClips: listOf(soundClipSchema).refine(
    ({ length }) => length <= LIMITS.soundClipsInShot,
    `A shot holds at most ${LIMITS.soundClipsInShot} sounds.`,
  ),
  soundtrackUse: anyCaseObject({
    offsetFrames: use.offsetFrames.default(null),
    muted: use.muted.default(false),
    level: use.level.default(1),
  }).prefault({}),
  soundtrack,
  notes: listOf(noteSchema).refine(
    ({ length }) => length <= LIMITS.notesInShot,
    `A shot holds at most ${LIMITS.notesInShot} notes.`,
  ),
});
export type StoredShot = z.output<typeof storedShotSchema>;

export const storedFilmSchema = anyCaseObject({
  title: name,
  ...size,
  palette: listOf(anyCaseObject(filmColorInputSchema.shape)).refine(
    ({ length }) => length <= LIMITS.colorsInPalette,
    `A palette holds at most ${LIMITS.colorsInPalette} colours.`,
  ),
  modelSheets: listOf(anyCaseObject({ name, file: z.string() })).refine(
    ({ length }) => length <= LIMITS.modelSheetsInFilm,
    `A film holds at most ${LIMITS.modelSheetsInFilm} model sheets.`,
  ),
  soundtrack,
  shots: listOf(z.string()).refine(
    ({ length }) => length <= LIMITS.shotsInFilm,
    `A film holds at most ${LIMITS.shotsInFilm} shots.`,
  ),
});

/** What a film has besides its shots. Its soundtrack goes with each shot's document. */
export interface FilmFacts {
  readonly title: string;
  readonly width: number;
  readonly height: number;
  readonly palette: readonly z.output<typeof filmColorInputSchema>[];
  /** Any of the film's shots can read their files. */
  readonly modelSheets?: readonly ModelSheetInput[] | undefined;
}
