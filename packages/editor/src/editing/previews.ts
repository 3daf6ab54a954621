import { applyOp, Refusal, type Op, type ShotContent } from '@pegbar/model';
import type { Ink } from '@pegbar/paint';
import type { ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';

/** An edit that is shown but not made yet: a stroke under the pen, or a slider that is being dragged. */
export interface Preview {
  readonly op?: Op | undefined;
  readonly ink?: { readonly drawingId: string; readonly layerId: string; readonly ink: Ink };
}

export interface PreviewHandle {
  /** Shows another preview, or the same one again after its ink has grown. */
  update(preview?: Preview): void;
  /** Cheaper than `update`, since the shot's content stays the same. */
  swapInk(ink: Ink): void;
  remove(): void;
}

export class Previews {
  /** `content` is the shot with the previews' ops applied: what the user sees, and points at. */
  readonly state;

  readonly #replica: Pick<ShotReplica, 'state'>;
  readonly #previews = new Map<symbol, Preview>();
  readonly dispose: () => void;

  constructor(replica: Pick<ShotReplica, 'state'>) {
    this.#replica = replica;
    this.state = createStore<{ content: ShotContent; inks: NonNullable<Preview['ink']>[] }>(() => ({
      content: replica.state.getState().content,
      inks: [],
    }));
    this.dispose = replica.state.subscribe(
      ({ content }, before) => content !== before.content && this.#rebuild(),
    );
  }

  get content(): ShotContent {
    return this.state.getState().content;
  }

  /** Rises with each change that comes from the server. */
  get revision(): number {
    return this.#replica.state.getState().shot.revision;
  }

  get isShowing(): boolean {
    return this.#previews.size > 0;
  }

  show(first: Preview): PreviewHandle {
    const id = Symbol();
    const update = (preview?: Preview) => {
      if (!preview) return this.state.setState({});
      this.#previews.set(id, preview);
      this.#rebuild();
    };
    update(first);
    const remove = () => {
      if (this.#previews.delete(id)) this.#rebuild();
    };
    const swapInk = (ink: Ink) => {
      const preview = this.#previews.get(id);
      if (!preview?.ink) return;
      this.#previews.set(id, { ...preview, ink: { ...preview.ink, ink } });
      this.state.setState({ inks: this.#inks() });
    };
    return { update, swapInk, remove };
  }

  #rebuild(): void {
    let { content } = this.#replica.state.getState();
    for (const { op } of this.#previews.values()) {
      const outcome = op && applyOp(content, op);
      if (outcome && !(outcome instanceof Refusal)) content = outcome.content;
    }
    this.state.setState({ content, inks: this.#inks() });
  }

  #inks() {
    return [...this.#previews.values()].flatMap(({ ink }) => ink ?? []);
  }
}
