import type { Queries } from '../../platform/database/database.ts';
import { missingAmong } from '../media/file-rows.ts';

/** One record's use of one file. */
export interface Use {
  readonly holderId: string;
  readonly key: string;
  /** A clip that came from an outbox may name a sound that is gone, and is then only silent. */
  readonly mayBeAbsent?: boolean;
}

const nameOf = ({ holderId, key }: Use) => `${holderId} ${key}`;

/** Holds the references of a shot or a film to what its records name. */
export async function referenceProblems(
  db: Queries,
  scopeId: string,
  uses: readonly Use[],
): Promise<string[]> {
  const references = await db
    .selectFrom('fileReferences')
    .select(['holderId', 'key'])
    .where('scopeId', '=', scopeId)
    .execute();
  const [referenced, used] = [new Set(references.map(nameOf)), new Set(uses.map(nameOf))];
  const needed = uses.filter(({ mayBeAbsent }) => !mayBeAbsent).map(({ key }) => key);
  return [
    ...(await missingAmong(db, needed)).map((key) => `it names ${key}, which is not recorded as a file`),
    ...uses
      .filter((use) => !referenced.has(nameOf(use)))
      .map(
        ({ holderId, key }) => `${holderId} names ${key} without a reference, so that file may be collected`,
      ),
    ...references
      .filter((reference) => !used.has(nameOf(reference)))
      .map(({ holderId, key }) => `${holderId} has a reference to ${key}, but does not name it`),
  ];
}

export async function referencesOfNothing(db: Queries): Promise<string[]> {
  const strays = await db
    .selectFrom('fileReferences')
    .select('scopeId')
    .distinct()
    .where('expiresAt', 'is', null)
    .where('scopeId', 'not in', db.selectFrom('shots').select('id'))
    .where('scopeId', 'not in', db.selectFrom('films').select('id'))
    .where('scopeId', 'not in', db.selectFrom('exportSources').select('exportId'))
    .execute();
  return strays.map(({ scopeId }) => `Files are kept for ${scopeId}, which is neither a shot nor a film.`);
}
