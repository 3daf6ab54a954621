import { runWithVitest } from '../run-with-vitest.ts';

await runWithVitest('fuzz/fuzz.test.ts', 2_000);
