import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [column, pixels] of Object.entries({ width: 1280, height: 720 })) {
    await schema
      .alterTable('films')
      .addColumn(column, 'integer', (each) => each.notNull().defaultTo(pixels))
      .execute();
  }
  await schema.alterTable('shots').addColumn('cutFrames', 'integer').execute();
}
