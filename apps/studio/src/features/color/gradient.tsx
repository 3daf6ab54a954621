import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  /** Evenly spaced, from the left or from the bottom. */
  stops: readonly string[];
  vertical?: boolean;
  /** It starts clear. */
  fadesIn?: boolean;
}

/** Fills its parent. */
export function Gradient({ stops, vertical, fadesIn }: GradientProps) {
  const id = `gradient${useId().replaceAll(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1={0} y1={vertical ? 1 : 0} x2={vertical ? 0 : 1} y2={0}>
          {stops.map((color, i) => (
            <Stop
              key={i}
              offset={i / (stops.length - 1)}
              stopColor={color}
              stopOpacity={fadesIn && i === 0 ? 0 : 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
