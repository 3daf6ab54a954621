import { runWithVitest } from '../run-with-vitest.ts';

await runWithVitest('limits/limits.proof.ts');
