import { registerHooks } from 'node:module';

/** Faults that the simulation must notice. Each rewrites a line of the product as a worker thread loads it. */
export const SABOTAGE = {
  'resend-check': {
    file: 'features/shots/take-ops.ts',
    line: 'outbox.firstNumber + index > applied',
    broken: 'index >= 0',
  },
  'conflict-check': {
    file: 'ops/layer-steps.ts',
    line: '!samePicture(layer, step.saw)',
    broken: 'false',
  },
  'conflict-copy': {
    file: 'ops/rescue.ts',
    line: 'if (!isNew || ',
    broken: 'if (layer || !isNew || ',
  },
} as const;

export type Sabotage = keyof typeof SABOTAGE;

/** Call it before the product's code is imported. */
export function sabotage(name: Sabotage): void {
  const { file, line, broken } = SABOTAGE[name];
  registerHooks({
    load(url, context, nextLoad) {
      const loaded = nextLoad(url, context);
      if (!url.endsWith(file)) return loaded;
      const source = Buffer.from(loaded.source as string).toString();
      if (!source.includes(line)) throw new Error(`${file} no longer has "${line}". Update sabotage.ts.`);
      return { ...loaded, source: source.replace(line, broken) };
    },
  });
}
