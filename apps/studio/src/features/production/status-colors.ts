import type { Status } from '@pegbar/model';
import { colors } from '@/ui/tokens';

/** For a status's name. */
export const STATUS_COLORS: Readonly<Record<Status, string>> = {
  todo: colors.textSecondary,
  inProgress: colors.accent,
  inReview: colors.information,
  retake: colors.danger,
  approved: colors.good,
};

/** For a strip or a bar, where work that has not begun is the empty track. */
export const STATUS_FILLS: Readonly<Record<Status, string>> = { ...STATUS_COLORS, todo: colors.border };
