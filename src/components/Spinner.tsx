import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

/** The native indicator keeps turning while a split blocks the JavaScript thread. */
export function Spinner({ color = 'primary' }: { color?: ColorRole }) {
  const { colors } = useAppTheme();
  return <ActivityIndicator size="small" color={colors[color]} aria-hidden />;
}
