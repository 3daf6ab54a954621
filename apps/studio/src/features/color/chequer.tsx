import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/ui/tokens';

/** Fills its parent, to show how clear the colour over it is. */
export function Chequer() {
  const id = `chequer${useId().replaceAll(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={12} height={12} patternUnits="userSpaceOnUse">
          <Rect width={12} height={12} fill={colors.paper} />
          <Path d="M0 0h6v12h6V6H0z" fill={colors.icon} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
