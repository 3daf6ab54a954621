export * from './address-list.ts';
export * from './changes.ts';
export * from './claims.ts';
export * from './content.ts';
export * from './fields.ts';
export * from './layer-tree.ts';
export * from './limits.ts';
export * from './new-records.ts';
export * from './order.ts';
export * from './picture.ts';
export * from './sound-files.ts';
export * from './timing.ts';

export * from './ops/apply-op.ts';
export { picturesSeenIn, type Outcome } from './ops/checks.ts';
export * from './ops/invariants.ts';
export * from './ops/merge-op.ts';
export * from './ops/op.ts';
export * from './ops/refusal.ts';
export * from './ops/written-pictures.ts';

export * from './records/brush.ts';
export * from './records/people.ts';
export * from './records/personal.ts';
export * from './records/shot.ts';
export * from './records/sound.ts';

export * from './wire/brushes.ts';
export * from './wire/films.ts';
export * from './wire/live.ts';
export * from './wire/locks.ts';
export * from './wire/palettes.ts';
export * from './wire/problem.ts';
export * from './wire/shot-sync.ts';
export * from './wire/shots.ts';
export * from './wire/sign-in.ts';
export * from './wire/soundtrack.ts';
export * from './wire/team.ts';
export * from './wire/versions.ts';
