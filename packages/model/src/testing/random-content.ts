import { emptyContent, type ShotContent } from '../content.ts';
import { mergeOp } from '../ops/merge-op.ts';
import { randomOp } from './random-op.ts';
import type { Random } from './random.ts';

/** A shot as some random ops leave it: groups, masks and conflict copies included. */
export function randomContent(random: Random, opCount = 15): ShotContent {
  let content = emptyContent(random.id());
  for (let i = 0; i < opCount; i++) content = mergeOp(content, randomOp(content, random)).content;
  return content;
}
