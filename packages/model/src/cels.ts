import type { DrawingNode, SequenceNode } from './content.ts';

// A drawing is a place in time, and its cel is the layers that it shows there. Drawings of one cel are linked: each
// holds the same layers under the same ids, so code that reads a drawing need not know. No drawing owns its cel, so
// any of them can go.

type Showing = Pick<DrawingNode, 'id' | 'celId'>;
type Sequences = readonly Pick<SequenceNode, 'drawings'>[];

/** A cel has the id of the drawing that it was made with, and keeps it when that drawing is gone. */
export function celOf({ id, celId }: Showing): string {
  return celId ?? id;
}

/** The first drawing of each cel. Work on the layers of many drawings goes through this, or it would be done twice. */
export function oneOfEachCel<Drawing extends Showing>(drawings: readonly Drawing[]): Drawing[] {
  const seen = new Set<string>();
  return drawings.filter((drawing) => !seen.has(celOf(drawing)) && seen.add(celOf(drawing)));
}

export function drawingsIn(sequences: Sequences): DrawingNode[] {
  return sequences.flatMap(({ drawings }) => drawings);
}

/** The first drawing of each of these cels that the sequences show. */
export function drawingsOfCels(sequences: Sequences, celIds: ReadonlySet<string>): Map<string, DrawingNode> {
  const found = new Map<string, DrawingNode>();
  for (const { drawings } of celIds.size > 0 ? sequences : []) {
    for (const drawing of drawings) {
      const celId = celOf(drawing);
      if (celIds.has(celId) && !found.has(celId)) found.set(celId, drawing);
    }
  }
  return found;
}

export function drawingOfCel(sequences: Sequences, celId: string): DrawingNode | undefined {
  return drawingsOfCels(sequences, new Set([celId])).get(celId);
}

/** How many drawings show each cel. */
export function showingsByCel(sequences: Sequences): Map<string, number> {
  const counts = new Map<string, number>();
  for (const celId of drawingsIn(sequences).map(celOf)) counts.set(celId, (counts.get(celId) ?? 0) + 1);
  return counts;
}

/** The cels that several drawings show. */
export function linkedCelsIn(sequences: Sequences): Set<string> {
  return new Set([...showingsByCel(sequences)].flatMap(([celId, count]) => (count > 1 ? celId : [])));
}

export function isLinked(sequences: Sequences, drawing: Showing): boolean {
  const celId = celOf(drawing);
  return sequences.some(({ drawings }) =>
    drawings.some((each) => celOf(each) === celId && each.id !== drawing.id),
  );
}

/** One drawing of each cel that would leave the shot along with these. */
export function lastOfTheirCels(sequences: Sequences, leaving: readonly DrawingNode[]): DrawingNode[] {
  const ids = new Set(leaving.map(({ id }) => id));
  const staying = sequences.map(({ drawings }) => ({ drawings: drawings.filter(({ id }) => !ids.has(id)) }));
  const kept = drawingsOfCels(staying, new Set(leaving.map(celOf)));
  return oneOfEachCel(leaving).filter((drawing) => !kept.has(celOf(drawing)));
}

/** Each cel's number in a sequence: the place, from 1, of the first drawing that shows it. */
export function celNumbersOf({ drawings }: Sequences[number]): Map<string, number> {
  const numbers = new Map<string, number>();
  for (const [index, drawing] of drawings.entries())
    if (!numbers.has(celOf(drawing))) numbers.set(celOf(drawing), index + 1);
  return numbers;
}
