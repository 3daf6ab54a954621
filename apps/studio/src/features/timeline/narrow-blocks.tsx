import type { DrawingNode } from '@pegbar/model';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/ui/tokens';
import { BLOCK_INSET, FAINT_LINE, MARK_COLORS, SELECTED_BLOCK } from './timeline-styles';
import { ROW_HEIGHT } from './timeline-view';

export interface PlacedDrawing {
  readonly drawing: DrawingNode;
  readonly number: number;
  readonly left: number;
  readonly width: number;
  readonly selected: boolean;
  /** If it is linked with others. */
  readonly linkLetter: string | undefined;
}

const MARK_HEIGHT = 8;
const LINK_HEIGHT = 3;
const GAP_FROM_WIDTH = 3;

/** Zoomed out, a row shows thousands of drawings, so these are drawn as a few paths. */
export function NarrowBlocks({ blocks }: { blocks: readonly PlacedDrawing[] }) {
  const [first, last] = [blocks[0], blocks.at(-1)];
  if (!first || !last) return null;

  const paths = new Map<string, string>(
    [FAINT_LINE, colors.control, SELECTED_BLOCK, ...Object.values(MARK_COLORS), colors.information].map(
      (color) => [color, ''],
    ),
  );
  for (const { drawing, left, width, selected, linkLetter } of blocks) {
    const add = (color: string, across: number, height: number, top = BLOCK_INSET) =>
      paths.set(color, `${paths.get(color)}M${left - first.left} ${top}h${across}v${height}h-${across}z`);
    const inner = width >= GAP_FROM_WIDTH ? width - 1 : width;
    add(
      selected ? SELECTED_BLOCK : drawing.hidden ? colors.control : FAINT_LINE,
      inner,
      ROW_HEIGHT - 2 * BLOCK_INSET,
    );
    if (drawing.mark) add(MARK_COLORS[drawing.mark], Math.max(2, inner), MARK_HEIGHT);
    if (linkLetter) add(colors.information, inner, LINK_HEIGHT, ROW_HEIGHT - BLOCK_INSET - LINK_HEIGHT);
  }
  return (
    <Svg
      width={Math.ceil(last.left + last.width - first.left) + 2}
      height={ROW_HEIGHT}
      style={{ position: 'absolute', left: first.left, pointerEvents: 'none' }}
    >
      {[...paths].map(([color, path]) => path !== '' && <Path key={color} d={path} fill={color} />)}
    </Svg>
  );
}
