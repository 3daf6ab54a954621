interface Handle {
  isDeleted(): boolean;
}

/** A surface owns its canvas, and frees it. */
const BORROWED = 'Canvas';
/** Functions that keep objects for as long as Skia lasts, and the most that each keeps. */
const SHARED = { paintFor: 10, opaqueFilter: 1, tintFilter: 1 };

/**
 * Follows every object that CanvasKit hands out, until `stop`. Its bindings make each of them with `Object.create`,
 * whichever factory or method was asked, so none can be missed.
 */
export function followSkiaObjects() {
  const create = Object.create.bind(Object);
  const original: unknown = Reflect.get(Object, 'create');
  const births = new Map<Handle, Error>();
  const { stackTraceLimit } = Error;
  let made = 0;
  // The test runner's long stacks would be most of the cost.
  Error.stackTraceLimit = 10;

  function forgetFreed(): void {
    for (const handle of births.keys()) if (handle.isDeleted()) births.delete(handle);
  }

  Object.create = (prototype: object | null, fields: PropertyDescriptorMap = {}) => {
    const object = create(prototype, fields);
    if (prototype && 'deleteLater' in prototype && prototype.constructor.name !== BORROWED) {
      if (++made % 2_000 === 0) forgetFreed();
      births.set(object, new Error(prototype.constructor.name));
    }
    return object;
  };

  return {
    made: () => made,
    /** The kind of each that is not freed, and the code of ours that made it. */
    alive(): string[] {
      forgetFreed();
      const ours = (line: string) => /\/packages\//.test(line) && !line.includes('node_modules');
      const all = [...births.values()].map(({ message, stack = '' }) =>
        [message, ...stack.split('\n').filter(ours).slice(0, 3)].join(' ').replace(/ +/g, ' '),
      );
      const left = new Map(Object.entries(SHARED));
      return all.filter((birth) => {
        const maker = birth.split(' ')[2] ?? '';
        const room = left.get(maker) ?? 0;
        left.set(maker, room - 1);
        return room <= 0;
      });
    },
    stop(): void {
      Reflect.set(Object, 'create', original);
      Error.stackTraceLimit = stackTraceLimit;
    },
  };
}
