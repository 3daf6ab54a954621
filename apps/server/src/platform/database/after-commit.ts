import type { Queries } from './database.ts';

export type Announcement = readonly [topic: string, message: string];

const gathering = new WeakMap<Queries, Announcement[]>();

/** Inside `database.write`: the bus gets the message once the work is durable, and never if it is undone. */
export function publishAfterCommit(db: Queries, topic: string, message: string): void {
  const announcements = gathering.get(db);
  if (!announcements) throw new Error('Only a write has a commit to wait for.');
  announcements.push([topic, message]);
}

/** Gives the list that the transaction's next work adds to. */
export function gatherAnnouncements(db: Queries): readonly Announcement[] {
  const announcements: Announcement[] = [];
  gathering.set(db, announcements);
  return announcements;
}
