import { BUILT_IN_CHOICES } from '../../packages/editor/src/brushes/index.ts';
import { handlesOf } from '../../packages/editor/src/move/handles.ts';
import { openNoteDraft } from '../../packages/editor/src/notes/index.ts';
import { hands, type Spot } from '../../packages/editor/src/testing/hands.ts';
import type { ToolName } from '../../packages/editor/src/tools/tool-mode.ts';
import type { Actions, Player } from './player.ts';

const TOOLS: ToolName[] = ['brush', 'eraser', 'fill', 'lasso', 'move', 'animate', 'shape', 'eyedropper'];
const COLORS = ['#1E1B20', '#3A7BD5', '#FF0000', '#FFFFFF'];

/** The pen may stay down while other actions go on. */
export function handActions(player: Player): Actions {
  const { editor, pen, mouse, fingers, random, pick, coin, spot, between } = player;
  const { toolMode, mover, view, input } = editor;
  let isPenDown = false;

  function lift(): void {
    if (isPenDown) pen.up();
    isPenDown = false;
  }
  function land(): void {
    lift();
    const handle = mover.box && coin() && pick(handlesOf(mover.box, view.transform, view.room).handles).at;
    pen.down(handle ? [handle.x, handle.y] : spot(), {
      pressure: random.fraction(),
      shift: random.chance(0.1),
    });
    isPenDown = true;
    pen.moveTo(spot());
  }
  const dragWith = (tool: ToolName) => () => {
    toolMode.choose(tool);
    land();
    pen.moveTo(spot());
    lift();
  };
  function dragFingers(count: number): void {
    const from = Array.from({ length: count }, (_, i): Spot => [20 + 60 * i, spot()[1]]);
    const [dx, dy] = [between(-40, 40), between(-100, 100)];
    fingers.drag(
      from,
      from.map(([x, y]) => [x + dx + between(-15, 15), y + dy + between(-15, 15)]),
    );
  }

  return {
    ...Object.fromEntries(TOOLS.map((tool) => [`drag with ${tool}`, dragWith(tool)])),
    stroke: dragWith('brush'),
    'stroke on top'() {
      const top = player.layers().findLast(({ kind, visible }) => kind === 'paint' && visible);
      if (top) editor.cursor.selectLayer(top.id);
      view.reset();
      dragWith('brush')();
    },
    'choose a tool': () => toolMode.choose(pick(TOOLS)),
    'pen down': land,
    'pen on': () => isPenDown && pen.moveTo(spot()),
    'pen up': lift,
    'pen rests': () => player.wait(700),
    'mouse drag'() {
      mouse.down(spot(), { alt: random.chance(0.2), button: pick(['main', 'main', 'middle', 'secondary']) });
      mouse.moveTo(spot());
      mouse.up();
    },
    'finger drag': () => dragFingers(random.integer(1, 3)),
    'finger tap': () => fingers.tap(random.integer(1, 4), spot()),
    'finger hold': () => fingers.hold(random.integer(1, 3), spot()),
    wheel() {
      const [x, y] = spot();
      input.wheel({ x, y, deltaX: 0, deltaY: between(-120, 120), ctrl: coin(), shift: coin(), alt: coin() });
    },
    'lose the pointers'() {
      input.reset();
      isPenDown = false;
    },
  };
}

export function toolActions({ editor, random, pick, coin, between }: Player): Actions {
  const { settings, fillSettings, clipboard, mover, across, preferences } = editor;
  return {
    'choose a brush'() {
      const tool = pick(['brush', 'eraser'] as const);
      settings.choose(tool, pick(BUILT_IN_CHOICES[tool]));
      settings.setWidth(tool, between(1, 24));
    },
    'choose a colour': () => settings.setColor({ hex: pick(COLORS), alpha: pick([1, 1, 0.4]) }),
    'set the fill': () =>
      fillSettings.setState({
        source: pick([
          { kind: 'drawing' },
          { kind: 'currentLayer' },
          { kind: 'layer', name: 'Layer 1' },
          { kind: 'sequence', name: 'Sequence 1' },
        ]),
        gapPx: random.integer(0, 8),
        growthPx: random.integer(0, 8),
      }),
    'set preferences': () => preferences.setState({ penOnly: coin(), showsSafeAreas: coin() }),
    copy: clipboard.copy,
    cut: clipboard.cut,
    paste: clipboard.paste,
    clear: clipboard.clear,
    deselect: clipboard.deselect,
    'turn what floats': () => mover.transformInPlace(coin() ? [0, 1, -1, 0, 0, 0] : [-1, 0, 0, 1, 0, 0]),
    'start across drawings': () =>
      editor.cursor.current.selectedDrawings.length > 0 && across.start(pick(['move', 'fill', 'recolor'])),
    'stop across drawings': () => (coin() ? across.end() : across.cancel()),
    'fade across drawings': () =>
      across.changeLayer('Layer 1', { type: 'update', set: { opacity: between(0.3, 1) } }),
  };
}

export function viewActions({
  editor,
  workspace,
  random,
  pick,
  coin,
  spot,
  between,
  ...player
}: Player): Actions {
  const { view, lightTable, notes, cursor } = editor;
  const someNote = () => random.pick(notes.placed.getState().inOrder)?.note.id;
  return {
    zoom: () => view.zoomBy(between(0.6, 3)),
    'turn the view': () => view.rotateBy(between(-1, 1)),
    mirror: () => view.toggleMirror(),
    'reset the view': () => view.reset(),
    'stage view': () => view.showStage(!view.showsStage),
    'onion skins': () => lightTable.onion.setCount(pick(['before', 'after']), random.integer(0, 3)),
    'shift and trace': () =>
      (lightTable.shifter.isShifting || random.chance(0.3)) && lightTable.shifter.toggle(),
    flip() {
      if (coin()) lightTable.flipper.roll();
      else lightTable.flipper.hold('thumb', random.integer(-3, 3));
      player.wait(200);
      player.drawFrame();
      for (const grip of ['roll', 'thumb'] as const) lightTable.flipper.release(grip);
    },
    async 'leave a note'() {
      const draft = await openNoteDraft(workspace, { shotId: player.id, frame: cursor.current.frame });
      hands(draft.input, player.clock).pen.stroke(spot(), spot());
      draft.state.setState({ text: 'Slower here' });
      if (coin()) await draft.post();
      else draft.discard();
      draft.close();
    },
    'read a note': () => (coin() ? notes.read(someNote()) : notes.setReading(false)),
    'trace a note'() {
      const id = someNote();
      if (id) notes.setOnLightTable(id, coin());
    },
  };
}
