import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { colors, radius } from '@/ui/tokens';

const [BEFORE, AFTER, INK] = ['#E5626B', '#2FB5A6', '#26282C'];

/** Centre, radii, lean in degrees, and how strongly each shows. */
const ONION_SKINS = [
  [52, 42, 17, 17, 0, BEFORE, 0.25],
  [90, 54, 17, 17, 0, BEFORE, 0.4],
  [124, 90, 14, 20, -32, BEFORE, 0.6],
  [152, 131, 23, 12, 0, BEFORE, 0.8],
  [182, 96, 14, 20, 34, BEFORE, 1],
  [266, 62, 17, 17, 0, AFTER, 0.8],
  [306, 86, 16, 18, -40, AFTER, 0.4],
] as const;

/** Every animator's first exercise, on a sheet that sits on a peg bar. */
export function BouncingBall() {
  return (
    <View aria-hidden style={styles.sheet}>
      <Svg width="100%" height="100%" viewBox="0 0 360 190">
        <Path d="M28 144H332" stroke={INK} strokeWidth={2} strokeLinecap="round" />
        {ONION_SKINS.map(([x, y, rx, ry, lean, color, opacity]) => (
          <Ellipse
            key={x}
            rx={rx}
            ry={ry}
            transform={`translate(${x} ${y}) rotate(${lean})`}
            fill="none"
            stroke={color}
            strokeWidth={2}
            opacity={opacity}
          />
        ))}
        <Circle cx={222} cy={64} r={18} fill={colors.accent} stroke={INK} strokeWidth={2.5} />
        <Path
          d="M212 61a11 11 0 0 1 8-8"
          fill="none"
          stroke={colors.paper}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path d="M76 170h22M262 170h22" stroke={colors.backdrop} strokeWidth={8} strokeLinecap="round" />
        <Circle cx={180} cy={170} r={5.5} fill={colors.backdrop} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { aspectRatio: 360 / 190, borderRadius: radius.panel, backgroundColor: '#F4F4F2' },
});
