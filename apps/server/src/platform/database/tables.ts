import type { ModelSheet, Shot } from '@pegbar/model';
import type { AccountTables } from './tables/accounts.ts';
import type { ExportTables } from './tables/exports.ts';
import type { FileTables } from './tables/files.ts';
import type { InboxTables } from './tables/inbox.ts';
import type { LockTables } from './tables/locks.ts';
import type { NoteTables } from './tables/notes.ts';
import type { TeamTables } from './tables/team.ts';
import type { VersionTables } from './tables/versions.ts';

/** A sequence, drawing, layer or sound clip. The model owns its fields, so they are stored as its JSON. */
interface ContentTable {
  id: string;
  shotId: string;
  record: string;
}

/** An entry of a list that a user or a film owns. Positions count from 0, without gaps. */
interface ListTable {
  id: string;
  ownerId: string;
  position: number;
  /** The record's other fields, as the model's JSON. */
  fields: string;
}

export type ListTableName = 'paletteColors' | 'filmColors' | 'brushPresets';

/** The schema as the last migration leaves it. Times are ISO timestamps. */
export interface Tables
  extends
    AccountTables,
    TeamTables,
    FileTables,
    VersionTables,
    LockTables,
    ExportTables,
    InboxTables,
    NoteTables {
  /** One row. */
  installation: { id: 1; secret: string; epoch: string };
  /** `contentStamp` is a random name for the present state of the shot's sequences, drawings and layers. */
  shots: Shot & { contentStamp: string };
  sequences: ContentTable;
  drawings: ContentTable;
  layers: ContentTable;
  soundClips: ContentTable;
  cameras: { shotId: string; record: string };
  soundtrackUses: { shotId: string; record: string };
  soundtracks: { filmId: string; name: string; soundKey: string; samples: number };
  outboxes: { shotId: string; userId: string; outboxId: string; lastNumber: number };
  paletteColors: ListTable;
  filmColors: ListTable;
  brushPresets: ListTable;
  /** `number` rises with each that a film gains. */
  modelSheets: ModelSheet & { number: number };
  brushTips: { key: string; userId: string; sizeBytes: number; sha256: string; uploadedAt: string };
  onionSettings: { shotId: string; userId: string; record: string };
  toolSettings: { userId: string; record: string };
}
