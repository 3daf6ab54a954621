import { createActor, setup } from 'xstate';
import { createStore } from 'zustand/vanilla';

export type ToolName = 'brush' | 'eraser' | 'fill' | 'lasso' | 'move' | 'animate' | 'shape' | 'eyedropper';

const toolModeMachine = setup({ types: { events: {} as { type: ToolName | 'sampled' } } }).createMachine({
  initial: 'working',
  on: {
    brush: '.working.brush',
    eraser: '.working.eraser',
    fill: '.working.fill',
    lasso: '.working.lasso',
    move: '.working.move',
    animate: '.working.animate',
    shape: '.working.shape',
    eyedropper: '.eyedropper',
  },
  states: {
    working: {
      initial: 'brush',
      states: {
        brush: {},
        eraser: {},
        fill: {},
        lasso: {},
        move: {},
        animate: {},
        shape: {},
        last: { type: 'history' },
      },
    },
    // It hands back to the tool that was in use, which is what the colour was picked for.
    eyedropper: { on: { sampled: 'working.last' } },
  },
});

/** Which tool a drag on the canvas uses. */
export class ToolMode {
  readonly state = createStore<{ tool: ToolName }>(() => ({ tool: 'brush' }));
  readonly #actor = createActor(toolModeMachine).start();

  constructor() {
    this.#actor.subscribe(({ value }) =>
      this.state.setState({ tool: value === 'eyedropper' ? value : value.working }),
    );
  }

  get tool(): ToolName {
    return this.state.getState().tool;
  }

  choose(tool: ToolName): void {
    this.#actor.send({ type: tool });
  }

  colorWasSampled(): void {
    this.#actor.send({ type: 'sampled' });
  }
}

/** Whose settings the width slider and the Brush panel show while a tool is in use. */
export function strokeToolOf(tool: ToolName): 'brush' | 'eraser' {
  return tool === 'eraser' ? 'eraser' : 'brush';
}
