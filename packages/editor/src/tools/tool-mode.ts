import { createActor, setup } from 'xstate';
import { createStore } from 'zustand/vanilla';

const toolModeMachine = setup({ types: { events: {} as { type: 'brush' | 'eraser' } } }).createMachine({
  initial: 'brush',
  on: { brush: '.brush', eraser: '.eraser' },
  states: { brush: {}, eraser: {} },
});

export type ToolName = 'brush' | 'eraser';

/** Which tool a drag on the canvas uses. */
export class ToolMode {
  readonly #actor = createActor(toolModeMachine).start();
  readonly state = createStore<{ tool: ToolName }>(() => ({ tool: this.#actor.getSnapshot().value }));

  constructor() {
    this.#actor.subscribe(({ value }) => this.state.setState({ tool: value }));
  }

  get tool(): ToolName {
    return this.state.getState().tool;
  }

  choose(tool: ToolName): void {
    this.#actor.send({ type: tool });
  }
}
