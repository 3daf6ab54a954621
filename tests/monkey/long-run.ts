import { runWithVitest } from '../run-with-vitest.ts';

await runWithVitest('monkey/monkey.test.ts', 250);
