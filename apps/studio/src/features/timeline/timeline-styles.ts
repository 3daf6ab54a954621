import { Platform, type ViewStyle } from 'react-native';
import { colors } from '@/ui/tokens';

/** The space that a block leaves above and below it, in its row. */
export const BLOCK_INSET = 3;
export const BLOCK_RADIUS = 7;

export const FAINT_LINE = '#565A62';
export const SELECTED_BLOCK = '#7A5C24';
export const MARK_COLORS = { key: colors.danger, breakdown: colors.information };

const inBrowser = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/** A browser scrolls a box whose overflow is merely hidden, to show what takes the focus. */
export const CLIPPED: ViewStyle = {
  overflow: 'hidden',
  ...inBrowser({ overflowX: 'clip', overflowY: 'clip' }),
};

/** The surface chooses the mouse's cursor, by what lies under it. */
export const SURFACE_CURSOR = inBrowser({ cursor: 'inherit' });
