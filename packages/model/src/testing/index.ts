export { brokenInvariants } from '../ops/invariants.ts';
export { randomOp } from './random-op.ts';
export { randomContent } from './random-content.ts';
export { randomKey } from './random-records.ts';
export { Random } from './random.ts';
