import { longDelay } from './network.ts';
import type { Tab } from './tab.ts';
import type { World } from './world.ts';

const ignore = () => undefined;

export function goOffline(world: World, tab: Tab, forMs: number): void {
  tab.device.isOnline = false;
  world.timeline.after(forMs, () => {
    tab.device.isOnline = true;
    if (tab.isAlive && world.random.chance(0.7)) tab.shots.resume().catch(ignore);
  });
}

/** What happens to a tab between its edits. */
export const MISHAPS = {
  'time offline': (world, tab) => goOffline(world, tab, 2 * longDelay(world)),
  'full device'({ timeline, random }, { device }) {
    device.isFull = true;
    timeline.after(random.integer(50, 3_000), () => (device.isFull = false));
  },
  crash: (_, tab) => tab.crash(),
  'doomed tab': ({ random }, tab) => void (tab.writesToLive = random.integer(1, 12)),
  'leaving the shot': (_, tab) => tab.leaveShot(),
  'return to the app': (_, tab) => void tab.shots.resume().catch(ignore),
} satisfies Record<string, (world: World, tab: Tab) => void>;

/** Answers what the lock's notice says, as a person might. False if they can only watch. */
export function dealWithLock(world: World, { name, open }: Tab, isTogether: boolean): boolean {
  const { random } = world;
  const { lock, painter, reasonReadOnly } = open!.replica;
  const { lock: held, standing } = lock.state.getState();
  const act = (what: string, request: Promise<void>) =>
    void request.then(() => world.note(what, name), ignore);

  if (standing === 'watching') void lock.edit();
  else if (standing === 'locked' && random.chance(0.5)) act('take-over', lock.takeOver());
  else if (standing === 'locked') act('ask to edit', lock.ask());
  else if (held?.userId === painter.userId) {
    if (isTogether && !held.together) act('Draw together on', lock.setTogether(true));
    else if (held.together && random.chance(0.05)) act('Draw together off', lock.setTogether(false));
    else if (held.asker && random.chance(0.5)) act('hand-over', lock.answer(true));
  }
  // A stroke that was under way when the lock went still lands.
  return reasonReadOnly === undefined || random.chance(0.5);
}
