import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '@/ui/tokens';

const ACTIVE = colors.information;
const OUTLINE = { fill: 'none', strokeWidth: 1.75, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function Picture({ children }: { children: ReactNode }) {
  return (
    <Svg width={72} height={48} viewBox="0 0 72 48">
      <G {...OUTLINE} stroke={colors.icon}>
        {children}
      </G>
    </Svg>
  );
}

/** Its tip is at `x`, `y`, and it leaves the picture at the bottom. */
function Finger({ x, y, lean = 0, taps }: { x: number; y: number; lean?: number; taps?: boolean }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${lean})`}>
      <Circle r={taps ? 11 : 9} fill={ACTIVE} fillOpacity={0.3} stroke="none" />
      {taps && <Path d="M0 -14v-3M-7 -12l-1.5 -2.5M7 -12l1.5 -2.5" stroke={ACTIVE} />}
      <Path d="M-6 44V1a6 6 0 0 1 12 0V44" fill={colors.panel} />
      <Path d="M-2.5 5V2a2.5 2.5 0 0 1 5 0V5zM-2 17h4" strokeWidth={1} />
    </G>
  );
}

function Key({ x, width, label }: { x: number; width: number; label: string }) {
  return (
    <G transform={`translate(${x} 12)`}>
      <Rect width={width} height={24} rx={5} fill={colors.control} />
      <Text
        transform={`translate(${width / 2} 16)`}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={11}
        fill={colors.text}
        stroke="none"
      >
        {label}
      </Text>
    </G>
  );
}

function Mouse({ x, children }: { x: number; children: ReactNode }) {
  return (
    <G transform={`translate(${x} 24)`}>
      {children}
      <Rect transform="translate(-11 -17)" width={22} height={34} rx={11} />
    </G>
  );
}

export interface PicturedGesture {
  readonly does: string;
  readonly how: string;
  readonly picture: ReactNode;
}

export const TOUCH_GESTURES: readonly PicturedGesture[] = [
  {
    does: 'Draw',
    how: 'Pen or finger',
    picture: (
      <Picture>
        <Path d="M8 30C14 2 26 8 27 20S42 32 50 14" stroke={ACTIVE} strokeWidth={3} />
        <Finger x={52} y={13} lean={-14} />
      </Picture>
    ),
  },
  {
    does: 'Move, zoom',
    how: '2 fingers',
    picture: (
      <Picture>
        <Path d="M11 13L4 6m0 5V6h5M61 13l7-7m-5 0h5v5" stroke={ACTIVE} />
        <Finger x={21} y={21} lean={-18} />
        <Finger x={51} y={21} lean={18} />
      </Picture>
    ),
  },
  {
    does: 'Undo',
    how: '2-finger tap',
    picture: (
      <Picture>
        <Finger x={27} y={22} lean={-4} taps />
        <Finger x={45} y={19} lean={4} taps />
      </Picture>
    ),
  },
  {
    does: 'Redo',
    how: '3-finger tap',
    picture: (
      <Picture>
        <Finger x={18} y={24} lean={-7} taps />
        <Finger x={54} y={24} lean={7} taps />
        <Finger x={36} y={19} taps />
      </Picture>
    ),
  },
];

export const MOUSE_GESTURES: readonly PicturedGesture[] = [
  {
    does: 'Zoom',
    how: 'Wheel',
    picture: (
      <Picture>
        <Mouse x={31}>
          <Path d="M0 -10v6" stroke={ACTIVE} strokeWidth={4} />
        </Mouse>
        <Path d="M52 13v22m-4-18l4-4 4 4m-8 14l4 4 4-4" stroke={ACTIVE} />
      </Picture>
    ),
  },
  {
    does: 'Move',
    how: 'Space+drag',
    picture: (
      <Picture>
        <Key x={1} width={43} label="Space" />
        <Mouse x={60}>
          <Path d="M0 -17A11 11 0 0 0 -11 -6v4H0z" fill={ACTIVE} stroke="none" />
        </Mouse>
      </Picture>
    ),
  },
  {
    does: 'Undo',
    how: 'Ctrl or Cmd',
    picture: (
      <Picture>
        <Key x={5} width={34} label="Ctrl" />
        <Key x={43} width={24} label="Z" />
      </Picture>
    ),
  },
  {
    does: 'All the keys',
    how: 'At any time',
    picture: (
      <Picture>
        <Key x={24} width={24} label="?" />
      </Picture>
    ),
  },
];
