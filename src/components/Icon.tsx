import Feather from '@expo/vector-icons/Feather';

import type { ColorRole } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorRole };

export function Icon({ name, size = 20, color = 'onSurfaceVariant' }: Props) {
  const { colors } = useAppTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
