import { expect } from 'vitest';
import { until, type testStudio } from '../../testing/index.ts';

type Studio = ReturnType<typeof testStudio>;
type Shot = Awaited<ReturnType<Studio['openShot']>>;

export const heldBy = (shot: Shot) => shot.editor.claims.ofOthers.map(({ name }) => name);
const revisionOf = (shot: Shot) => shot.editor.replica.state.getState().shot.revision;
export const names = (shot: Shot) => shot.layers().map(({ name }) => name);

/** Artist and Mary in one shot, each able to edit and aware of the other. */
export async function drawTogether({ openShot }: Studio, drawings = 1) {
  const artist = await openShot({ drawings, live: true });
  await artist.editor.replica.lock.setTogether(true);
  const mary = await artist.openAs('mary@example.com', { live: true });
  const both = [artist, mary];
  await until(() => both.every(({ editor }) => editor.live.people.getState().others.length === 1));
  async function settle() {
    for (const each of both) await each.save();
    const { revision } = await artist.api.json<{ revision: number }>('GET', `/shots/${artist.id}`);
    await until(() => both.every((each) => revisionOf(each) === revision));
    expect(mary.content()).toEqual(artist.content());
  }
  /** Waits until neither holds a layer. */
  async function rest() {
    await settle();
    for (const each of both) each.wait(30_000);
    await until(() => both.every((each) => heldBy(each).length === 0));
  }
  return { artist, mary, settle, rest };
}
