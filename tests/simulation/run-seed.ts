import { LOCK_LIFE_MS } from '@pegbar/model';
import { Random } from '@pegbar/model/testing';
import type { RoomMessage } from '../../apps/server/src/features/live/topics.ts';
import { Device } from './device.ts';
import { Ledger } from './ledger.ts';
import { dealWithLock, goOffline, MISHAPS } from './mishaps.ts';
import { longDelay } from './network.ts';
import type { SimulatedServer } from './simulated-server.ts';
import { Tab } from './tab.ts';
import { Timeline } from './timeline.ts';
import { auditor, judge, settle } from './verdict.ts';
import type { Tally, World } from './world.ts';

const TURNS = 32;
const MISHAP_NAMES = Object.keys(MISHAPS) as (keyof typeof MISHAPS)[];
const ignore = () => undefined;

export interface SeedResult {
  readonly seed: number;
  readonly problems: readonly string[];
  readonly tally: Tally;
  /** All that happened, in order. */
  readonly story: readonly string[];
}

/** Each seed has a character: how many people and tabs, how bad the network is, and whether they draw together. */
function planFor(random: Random) {
  return {
    people: random.pick([1, 2, 3, 3]),
    /** The device of each tab. */
    tabs: random.pick([
      [0, 1, 2],
      [0, 1, 2],
      [0, 1, 2, 0],
    ]),
    faultChance: random.pick([0.03, 0.15, 0.35]),
    mishapChance: random.pick([0.1, 0.2, 0.35]),
    isTogether: random.chance(0.4),
    hasSockets: random.chance(0.6),
    restartTurn: random.chance(0.125) ? random.integer(5, TURNS) : undefined,
  };
}

function push(world: World, tab: Tab, message: RoomMessage): void {
  const { random, timeline } = world;
  const fault = random.chance(world.faultChance)
    ? random.pick(['dropped', 'delayed', 'repeated'])
    : undefined;
  world.note(fault ? `${fault} push` : 'push', `${tab.name} ${message.type}`);
  if (!fault || fault === 'repeated') timeline.after(random.integer(2, 40), () => tab.hear(message));
  if (fault && fault !== 'dropped') timeline.after(longDelay(world), () => tab.hear(message));
}

export async function runSeed(server: SimulatedServer, seed: number): Promise<SeedResult> {
  const random = new Random(Math.imul(seed, 0x2545f491));
  const plan = planFor(random);
  const [timeline, ledger] = [new Timeline(), new Ledger()];
  const [problems, story, tally]: [string[], string[], Tally] = [[], [], {}];
  let tabs: Tab[] = [];

  const { shotId, people } = await server.newShot(timeline, plan.people, (message) => {
    audit(message);
    if (plan.hasSockets && message.type !== 'layerSaved') for (const tab of tabs) push(world, tab, message);
  });
  const world: World = {
    random,
    timeline,
    server,
    ledger,
    shotId,
    faultChance: 0,
    note(what, detail = '') {
      tally[what] = (tally[what] ?? 0) + 1;
      story.push(`${timeline.nowMs} ${what}: ${detail}`);
    },
    fail(problem) {
      problems.push(problem);
      world.note('problem', problem);
    },
  };
  const audit = auditor(world);
  const devices = ['A', 'B', 'C'].map((name, i) => new Device(world, name, people[i % people.length]!));
  let launches = 0;
  function launch(device: Device): Tab {
    const tab = new Tab(world, device, `${device.name}${++launches}`);
    tab.shots.resume().catch(ignore);
    return tab;
  }

  async function restartServer(): Promise<void> {
    world.note('server restart');
    await server.stop();
    timeline.after(random.integer(100, 8_000), () => server.start());
  }

  /** Whoever holds the lock loses their connection for longer than it lives. */
  async function outlastLock(): Promise<void> {
    const holders = tabs.filter(
      ({ open, device }) => open?.replica.lock.state.getState().lock?.userId === device.person.userId,
    );
    for (const tab of holders) goOffline(world, tab, LOCK_LIFE_MS + random.integer(5_000, 20_000));
    if (holders.length > 0) world.note('holder away until the lock expired');
    await timeline.run(LOCK_LIFE_MS + 1_000);
  }

  function takeTurn(index: number, turn: number): void {
    const tab = (tabs[index] = tabs[index]!.isAlive ? tabs[index]! : launch(tabs[index]!.device));
    const { open } = tab;
    if (!open) return void tab.openShot().catch(ignore);
    if (!dealWithLock(world, tab, plan.isTogether)) return;
    open.artist
      .work(turn, () => tab.open === open && turn <= lastTurn)
      .catch((error: unknown) => world.fail(String(error)));
    if (!random.chance(plan.mishapChance)) return;
    const mishap = random.pick(MISHAP_NAMES)!;
    timeline.after(random.integer(0, random.pick([5, 600])), () => {
      if (!tab.isAlive || turn > lastTurn) return;
      world.note(mishap, tab.name);
      MISHAPS[mishap](world, tab);
    });
  }

  const onUnhandled = (error: unknown) => world.fail(`Nothing caught ${String(error)}`);
  process.on('unhandledRejection', onUnhandled);
  let lastTurn = TURNS;
  try {
    world.note('plan', JSON.stringify(plan));
    tabs = plan.tabs.map((device) => launch(devices[device]!));
    for (const tab of tabs) await timeline.wait(tab.openShot());
    world.faultChance = plan.faultChance;
    for (let turn = 1, index = 0; turn <= TURNS; turn++) {
      if (turn === plan.restartTurn) await restartServer();
      if (random.chance(0.45)) index = random.integer(0, tabs.length - 1);
      takeTurn(index, turn);
      await (random.chance(0.025)
        ? outlastLock()
        : timeline.run(random.integer(10, random.pick([100, 700, 2_500]))));
    }

    [lastTurn, world.faultChance] = [0, 0];
    for (const device of devices) Object.assign(device, { isOnline: true, isFull: false });
    for (const tab of tabs) tab.writesToLive = Infinity;
    await server.start();
    await timeline.run(11_000);
    tabs = tabs.map((tab) => (tab.isAlive ? tab : launch(tab.device)));
    await settle(world, tabs);
    await judge(world, tabs);
  } catch (error) {
    world.fail(error instanceof Error ? (error.stack ?? error.message) : String(error));
  } finally {
    for (const tab of tabs) tab.crash();
    process.off('unhandledRejection', onUnhandled);
  }
  Object.assign(tally, {
    'journalled stroke': ledger.journalled,
    'stroke that had to be kept': ledger.owed.length,
  });
  return { seed, problems, tally, story };
}
