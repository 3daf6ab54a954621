import { startFrames, type DrawingNode, type SequenceNode } from '@pegbar/model';

const MOST_FRAMES_NAMED = 6;

const counted = (count: number) => (count === 1 ? '1 drawing' : `${count} drawings`);

function listOf(frames: readonly number[]): string {
  if (frames.length === 1) return `frame ${frames[0]}`;
  const named = frames.slice(0, Math.min(frames.length - 1, MOST_FRAMES_NAMED));
  const rest = frames.length - named.length;
  return `frames ${named.join(', ')} and ${rest === 1 ? frames.at(-1) : `${rest} more`}`;
}

/** Says where the drawings that were left alone are, since they must now be done by hand. */
export function describeRepaint(
  task: 'fill' | 'recolor',
  sequence: SequenceNode,
  selected: readonly DrawingNode[],
  changed: ReadonlySet<DrawingNode>,
): string {
  const done = `${task === 'fill' ? 'Filled' : 'Replaced the colour in'} ${counted(changed.size)}.`;
  const left = new Set(selected.filter((drawing) => !changed.has(drawing)));
  if (left.size === 0) return done;
  const frames = [...startFrames(sequence)].filter((_, index) => left.has(sequence.drawings[index]!));
  const why = task === 'fill' ? 'had no such area at that point' : 'did not have that colour';
  return `${done} ${counted(left.size)} ${why}: ${listOf(frames)}.`;
}
