export const colors = {
  backdrop: '#141517',
  bar: '#1E2023',
  panel: '#26282C',
  control: '#34373C',
  border: '#3A3D43',
  text: '#ECEDEF',
  textSecondary: '#A0A4AB',
  icon: '#CDD0D5',
  /** Only for the active tool, the selection, the playhead and the one main action. */
  accent: '#FFB02E',
  onAccent: '#1A1200',
  good: '#5BD19A',
  information: '#7CC4FA',
  danger: '#FF8A8A',
  paper: '#FFFFFF',
  /** Behind a dialog, and behind text that lies on artwork. */
  scrim: '#0A0B0CB8',
  /** Translucent, so that a slider shows on a selected row too. */
  track: '#FFFFFF1C',
  hovered: '#FFFFFF14',
  pressed: '#FFFFFF29',
} as const;

/** Each person keeps one of these wherever they appear. */
export const personColors = ['#7CC4FA', '#C9A7FA', '#5BD19A', '#F7A8CB', '#7ADCE0', '#D5DD83'] as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;

/** A 4 pt grid. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 10, panel: 14, round: 999 } as const;

export const sizes = { target: 44, icon: 22, smallIcon: 18, iconStroke: 1.75 } as const;

export const DISABLED_OPACITY = 0.35;

/** Whatever lies above the screen: panels, menus, dialogs and toasts. */
export const floatingSurface = {
  backgroundColor: colors.panel,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.panel,
  boxShadow: '0 12px 32px #00000073',
} as const;
