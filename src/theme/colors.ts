export const DARK_COLORS = {
  background: '#121619',
  appBar: '#151B1E',
  surface: '#1B2226',
  surfaceVariant: '#171D20',
  outlineVariant: '#303A3F',
  outline: '#66757B',
  onSurface: '#E9EEEC',
  onSurfaceVariant: '#A9B7B4',
  primary: '#63C6A4',
  onPrimary: '#0C1F18',
  primaryContainer: '#20342E',
  error: '#F2787C',
  onError: '#101613',
  warning: '#F5CE4E',
  backdrop: '#000000A6',
  switchThumb: '#FFFFFF',
  onTeamColor: '#101613',
  transparent: 'transparent',
};

export type ColorRole = keyof typeof DARK_COLORS;

export const LIGHT_COLORS: Record<ColorRole, string> = {
  ...DARK_COLORS,
  background: '#EBF0EE',
  appBar: '#F2F6F4',
  surface: '#FFFFFF',
  surfaceVariant: '#F6F8F7',
  outlineVariant: '#BAC9C2',
  outline: '#788E84',
  onSurface: '#192922',
  onSurfaceVariant: '#465A50',
  primary: '#12634D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DEEEE6',
  error: '#C92A35',
  onError: '#FFFFFF',
  warning: '#855E00',
  backdrop: '#00000094',
};

/** Indexed by `TeamStyle.colorIndex`, which is stored, so the order must not change. */
export const TEAM_COLORS = [
  { name: 'red', hex: '#FF8A73' },
  { name: 'blue', hex: '#6FB4FF' },
  { name: 'yellow', hex: '#F5CE4E' },
  { name: 'green', hex: '#7BD88F' },
  { name: 'purple', hex: '#C3A2FF' },
  { name: 'orange', hex: '#FFAE57' },
  { name: 'pink', hex: '#FF9CCB' },
  { name: 'turquoise', hex: '#5ED6E0' },
] as const;
