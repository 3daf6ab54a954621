import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { withSqlite } from '../../apps/server/src/platform/database/sqlite.ts';
import type { Tables } from '../../apps/server/src/platform/database/tables.ts';
import { tempFolder } from '../../apps/server/src/testing/temp-folder.ts';
import manifest from '../../package.json' with { type: 'json' };
import { FIXTURES, pathsIn, readStore } from './fixture-files.ts';
import { makeFixture } from './make-fixture.ts';

const REMAKE = 'PEGBAR_MAKE_FIXTURE=1 npm test -- unit tests/formats/coverage';

/** A fixture's tables and columns, those of its tables that are empty, and the kinds of key in its stores. */
async function shapeOf(folder: string) {
  const paths = pathsIn(folder);
  const copy = join(await tempFolder(), 'pegbar.sqlite');
  await cp(join(paths.data, 'pegbar.sqlite'), copy);
  const columns: string[] = [];
  const emptyTables: string[] = [];
  await withSqlite(copy, (database) =>
    database.read(async (db) => {
      for (const table of await db.introspection.getTables()) {
        columns.push(...table.columns.map(({ name }) => `${table.name}.${name}`));
        const rows = await db
          .selectFrom(table.name as keyof Tables)
          .selectAll()
          .limit(1)
          .execute();
        if (rows.length === 0) emptyTables.push(table.name);
      }
    }),
  );
  const stores = await Promise.all([paths.deviceStore, paths.outbox, paths.afterRestore].map(readStore));
  const keys = (await Promise.all(stores.map((store) => store.keys('')))).flat();
  return { columns, emptyTables, keyKinds: new Set(keys.map((key) => key.split(/[/:]/)[0])) };
}

test("this version's fixture has a row in every table, and all that the code stores today", async () => {
  const [fresh, committed] = [await tempFolder(), join(FIXTURES, manifest.version)];
  await makeFixture(fresh);
  const shape = await shapeOf(fresh);
  expect(shape.emptyTables, 'Fill these tables in fill-server.ts').toEqual([]);
  if (process.env.PEGBAR_MAKE_FIXTURE) {
    await rm(committed, { recursive: true, force: true });
    await cp(fresh, committed, { recursive: true });
  }
  expect(await shapeOf(committed), `Make the fixture again with: ${REMAKE}`).toEqual(shape);
});
