import type { LayerNode, Painter, TeamMember } from '@pegbar/model';
import { mySide, type Conflict } from './find-conflicts.ts';
import type { Choice } from './settle.ts';

type Members = readonly Pick<TeamMember, 'userId' | 'displayName'>[];

export interface Option {
  readonly choice: Choice;
  /** Of its button. */
  readonly label: string;
  /** Over its picture, if it has one. */
  readonly caption?: string;
}

export interface ConflictWords {
  readonly message: string;
  readonly options: readonly Option[];
}

const BOTH: Option = { choice: 'both', label: 'Keep both' };
const WHERE = { layer: 'on the layer now', copy: 'on a hidden copy' };

function rivalWords(
  conflict: Extract<Conflict, { kind: 'rival' }>,
  what: string,
  me: Painter,
  members: Members,
): ConflictWords {
  const nameOf = ({ paintedBy }: LayerNode) =>
    members.find(({ userId }) => userId === paintedBy?.userId)?.displayName;
  const mine = mySide(conflict, me);
  if (mine) {
    const theirs = mine === 'copy' ? 'layer' : 'copy';
    const isMeElsewhere = conflict[theirs].paintedBy?.userId === me.userId;
    const name = isMeElsewhere ? undefined : nameOf(conflict[theirs]);
    const who = name ? `by ${name}` : isMeElsewhere ? 'on another device' : 'by someone else';
    return {
      message: `${what} was also painted ${who}. Your version is ${WHERE[mine]}.`,
      options: [
        { choice: mine, label: 'Keep mine', caption: `Mine, ${WHERE[mine]}` },
        { choice: theirs, label: 'Keep theirs', caption: `Theirs, ${WHERE[theirs]}` },
        BOTH,
      ],
    };
  }
  const [first, second] = [nameOf(conflict.layer), nameOf(conflict.copy)];
  const areTwo = first !== undefined && second !== undefined && first !== second;
  const [shown, hidden] = areTwo ? [`${first}’s`, `${second}’s`] : ['current', 'copy'];
  return {
    message: areTwo
      ? `${what} was painted by both ${first} and ${second}. ${hidden} version is ${WHERE.copy}.`
      : `${what} was painted in two places at once. One version is ${WHERE.copy}.`,
    options: [
      { choice: 'layer', label: `Keep ${shown}`, caption: areTwo ? `${shown}, ${WHERE.layer}` : 'Current' },
      { choice: 'copy', label: `Keep ${hidden}`, caption: areTwo ? `${hidden}, ${WHERE.copy}` : 'Copy' },
      BOTH,
    ],
  };
}

export function wordsFor(conflict: Conflict, me: Painter, members: Members): ConflictWords {
  const { sequence, drawingNumber, copy } = conflict;
  const where = `in drawing ${drawingNumber} of “${sequence.name}”`;
  if (conflict.kind === 'rival')
    return rivalWords(conflict, `“${conflict.layer.name}” ${where}`, me, members);
  if (conflict.kind === 'lone') {
    return {
      message: `The hidden layer “${copy.name}” ${where} holds paint that arrived late.`,
      options: [
        { choice: 'layer', label: 'Delete it', caption: 'Without it' },
        { choice: 'both', label: 'Keep it', caption: 'With it' },
      ],
    };
  }
  const layers = conflict.layerCount === 1 ? 'a deleted layer' : `${conflict.layerCount} deleted layers`;
  return {
    message: `Paint arrived for ${layers}. It is kept in the hidden sequence “${sequence.name}”.`,
    options: [
      { choice: 'layer', label: 'Leave hidden' },
      { choice: 'both', label: 'Show sequence', caption: `Drawing ${drawingNumber} of “${sequence.name}”` },
    ],
  };
}
