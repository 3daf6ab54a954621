import { z } from 'zod';
import type { Claim } from '../claims.ts';
import { fractionSchema, hexColorSchema, idSchema } from '../fields.ts';
import { opSchema } from '../ops/op.ts';
import { bitmapKeySchema } from '../picture.ts';
import { brushSchema } from '../records/brush.ts';
import type { Shot } from '../records/shot.ts';
import type { HeldLock } from './locks.ts';
import type { ShotUpdate } from './shot-sync.ts';

export const SOCKET_MESSAGE_BYTES = 64 * 1024;

/** Why the server closed a socket: 4000 plus the HTTP status that means the same. */
export const SOCKET_CLOSED = {
  badMessage: 4400,
  signedOut: 4401,
  gone: 4404,
  noHello: 4408,
  tooFast: 4429,
} as const;

/** A sample is sent as x, y, pressure, tiltX, tiltY and its time in milliseconds. */
export const NUMBERS_IN_SAMPLE = 6;
export const STROKE_LIMITS = { samplesInMessage: 500, samples: 30_000, outlinePoints: 2_000 } as const;

const message = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

const frame = z.int().min(1).max(10_000_000);
const coordinate = z.number().min(-1e6).max(1e6);
const point = z.object({ x: coordinate, y: coordinate });
/** Counted by the device that draws. */
const strokeId = z.int().min(0);
const bitmapKey = bitmapKeySchema.nullable();

export const helloSchema = message('hello', { token: z.string().max(4_096) });
const pingSchema = message('ping', {});

const placeSchema = z.object({
  frame,
  sequenceId: idSchema.optional(),
  drawingId: idSchema.optional(),
  layerId: idSchema.optional(),
  playing: z
    .object({ direction: z.enum(['forward', 'backward']), first: frame, last: frame })
    .refine(({ first, last }) => first <= last, 'The loop ends before it starts.')
    .optional(),
});
export type PlaceInShot = z.infer<typeof placeSchema>;

const shapeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('line'), from: point, to: point }),
  z.object({ kind: z.literal('polygon'), corners: z.array(point).min(2).max(200).readonly() }),
  z.object({
    kind: z.enum(['circle', 'ellipse']),
    centre: point,
    radiusX: z.number().min(0).max(100_000),
    radiusY: z.number().min(0).max(100_000),
    angle: z.number(),
  }),
]);

const strokeMessageSchema = z.discriminatedUnion('type', [
  message('strokeBegin', {
    strokeId,
    drawingId: idSchema,
    layerId: idSchema,
    style: z.object({
      brush: brushSchema,
      color: z.object({ hex: hexColorSchema, alpha: fractionSchema }),
      mode: z.enum(['paint', 'erase', 'alphaLocked']),
      seed: z.int(),
    }),
    /** The lasso selection that the stroke is cut to. */
    outline: z.array(point).min(3).max(STROKE_LIMITS.outlinePoints).readonly().optional(),
    /** Makes the drawing or layer, if the stroke is the first thing in it. */
    setup: opSchema.optional(),
  }),
  message('strokeSamples', {
    strokeId,
    /** How many came before these, so that a viewer can tell a repeat or a gap. */
    from: z.int().min(0).max(STROKE_LIMITS.samples),
    samples: z
      .array(z.number().min(-1e9).max(1e9))
      .max(STROKE_LIMITS.samplesInMessage * NUMBERS_IN_SAMPLE)
      .refine(({ length }) => length % NUMBERS_IN_SAMPLE === 0, 'A sample is six numbers.'),
    isLast: z.boolean().optional(),
  }),
  /** The stroke is shown as this shape, or with null as it was drawn. */
  message('strokeShape', {
    strokeId,
    snapped: z.object({ shape: shapeSchema, pressure: fractionSchema }).nullable(),
  }),
  /** On the artist's device the stroke is now part of this file, which is still to be saved. */
  message('strokeLanded', { strokeId, bitmapKey }),
  message('strokeCancelled', { strokeId }),
  /** The artist has changed a layer that holds unsaved strokes: by a fill, say, or an undo. */
  message('layerRepainted', { layerId: idSchema, bitmapKey }),
]);
export type StrokeMessage = z.infer<typeof strokeMessageSchema>;

/** A claim that is not sent again for this long has run out. */
export const CLAIM_LIFE_MS = 30_000;
export const MOST_CLAIMS = 32;

/** All the layers that this socket wants to hold. */
const claimRequestSchema = message('claim', {
  serial: z.int().min(0),
  layers: z.array(z.object({ drawingId: idSchema, layerId: idSchema })).max(MOST_CLAIMS),
});
export type ClaimRequest = z.infer<typeof claimRequestSchema>;

/** All that is held in the shot, once a request has been dealt with. */
export interface ClaimsAnswer {
  readonly type: 'claims';
  readonly claims: readonly Claim[];
  readonly answers: { readonly peerId: string; readonly serial: number };
}

/** What a device may send after its hello. */
export const toFilmSchema = pingSchema;
export const toShotSchema = z.discriminatedUnion('type', [
  pingSchema,
  message('presence', placeSchema.shape),
  claimRequestSchema,
  strokeMessageSchema,
]);
export type ToFilm = z.infer<typeof toFilmSchema>;
export type ToShot = z.infer<typeof toShotSchema>;

/** One socket of one person. The server says who it is; a device never does. */
export interface Peer {
  readonly peerId: string;
  readonly userId: string;
  readonly name: string;
}

type FromEither = { readonly type: 'pong' } | { readonly type: 'left'; readonly peerId: string };

/** Which of a film's resources to fetch again. */
export type FilmPart = 'film' | 'shots' | 'team' | 'notes';

export type ShotPresence = Peer & PlaceInShot & { readonly type: 'presence' };
export type FilmPresence = Peer & { readonly type: 'presence'; readonly shotId: string };

/** A `welcome` starts afresh: it comes first, and again after the server has had to leave messages out. */
export type FromFilm =
  | FromEither
  | FilmPresence
  | { readonly type: 'welcome' }
  | { readonly type: 'changed'; readonly part: FilmPart }
  | { readonly type: 'shot'; readonly shot: Shot };

export interface ShotWelcome extends Peer {
  readonly type: 'welcome';
  readonly revision: number;
  readonly epoch: string;
  readonly lock: HeldLock | null;
}

export type FromShot =
  | FromEither
  | ShotPresence
  | ShotWelcome
  | ClaimsAnswer
  | (StrokeMessage & Pick<Peer, 'peerId'>)
  | (ShotUpdate & { readonly type: 'update' })
  /** In place of an update that is too large for a message: fetch the shot. */
  | { readonly type: 'revised'; readonly revision: number }
  | { readonly type: 'layerSaved'; readonly layerId: string; readonly revision: number }
  /** Fetch that note again, or with null all of them. */
  | { readonly type: 'noted'; readonly noteId: string | null }
  | { readonly type: 'lock'; readonly lock: HeldLock | null };
