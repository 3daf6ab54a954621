import { memo } from 'react';
import type { LucideIcon } from './icons';
import { colors, sizes } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Glyph, color = colors.icon, size = sizes.icon }: IconProps) {
  return <Glyph color={color} size={size} strokeWidth={sizes.iconStroke} />;
});
