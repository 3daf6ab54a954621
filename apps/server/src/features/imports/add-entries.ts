import type { Swatch } from '@pegbar/formats/palettes';
import { LIMITS, type BrushPreset } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { ListTableName } from '../../platform/database/tables.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { listRows } from '../lists/list-rows.ts';
import type { StoredFile } from '../media/store-once.ts';

interface Room {
  readonly most: number;
  /** Such as "A palette holds at most 1000 colours". */
  readonly rule: string;
}

const ROOM = {
  palette: {
    most: LIMITS.colorsInPalette,
    rule: `A palette holds at most ${LIMITS.colorsInPalette} colours`,
  },
  brushes: { most: LIMITS.presetsOfUser, rule: `You can save at most ${LIMITS.presetsOfUser} brushes` },
  tips: { most: LIMITS.tipsOfUser, rule: `You can keep at most ${LIMITS.tipsOfUser} brush tips` },
};

function requireRoom({ most, rule }: Room, count: number): void {
  if (count > most) throw new HttpProblem(422, `${rule}, and that would make ${count}.`);
}

/** Adds, at a list's end, those of these entries that it lacks. Gives how many that were. */
async function addMissing<Fields>(
  db: Queries,
  { table, ownerId, room }: { table: ListTableName; ownerId: string; room: Room },
  entries: readonly Fields[],
  identityOf: (fields: Fields) => string,
): Promise<number> {
  const present = await listRows(db, table, ownerId);
  const known = new Set(present.map(({ fields }) => identityOf(JSON.parse(fields) as Fields)));
  const added = entries.filter((fields) => !known.has(identityOf(fields)));
  requireRoom(room, present.length + added.length);
  const rows = added.map((fields, i) => ({
    id: randomUUID(),
    ownerId,
    position: present.length + i,
    fields: JSON.stringify(fields),
  }));
  for (const chunk of inChunks(rows)) await db.insertInto(table).values(chunk).execute();
  return added.length;
}

const colorIdentity = ({ hex, alpha }: Omit<Swatch, 'name'>) => `${hex.toUpperCase()} ${alpha}`;

export function addPersonalColors(db: Queries, userId: string, swatches: readonly Swatch[]): Promise<number> {
  // It has no names to tell two equal colours apart, and Paint.NET pads its palettes with white.
  const colors = new Map(swatches.map(({ hex, alpha }) => [colorIdentity({ hex, alpha }), { hex, alpha }]));
  return addMissing(
    db,
    { table: 'paletteColors', ownerId: userId, room: ROOM.palette },
    [...colors.values()],
    colorIdentity,
  );
}

export function addFilmColors(db: Queries, filmId: string, swatches: readonly Swatch[]): Promise<number> {
  const colors = swatches.map(({ hex, alpha, name }) => ({ hex, alpha, name: name ?? hex }));
  const list = { table: 'filmColors', ownerId: filmId, room: ROOM.palette } as const;
  return addMissing(db, list, colors, (color) => `${colorIdentity(color)} ${color.name}`);
}

export type NewPreset = Omit<BrushPreset, 'id' | 'userId' | 'position'>;

export function addPresets(db: Queries, userId: string, presets: readonly NewPreset[]): Promise<number> {
  const list = { table: 'brushPresets', ownerId: userId, room: ROOM.brushes } as const;
  return addMissing(db, list, presets, ({ tool, name, tipKey }) => `${tool} ${tipKey} ${name}`);
}

export function listTipHashes(db: Queries, userId: string) {
  return db.selectFrom('brushTips').select(['key', 'sha256']).where('userId', '=', userId).execute();
}

export async function addTips(
  db: Queries,
  userId: string,
  tips: readonly StoredFile[],
  uploadedAt: string,
): Promise<void> {
  if (tips.length === 0) return;
  requireRoom(ROOM.tips, (await listTipHashes(db, userId)).length + tips.length);
  await db
    .insertInto('brushTips')
    .values(tips.map((tip) => ({ ...tip, userId, uploadedAt })))
    .execute();
}
