import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Text } from './Text';

/** A small chip that cannot be pressed. */
export function Badge({ label, isAccented = false }: { label: string; isAccented?: boolean }) {
  const { colors } = useAppTheme();
  const colorStyle = isAccented
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: colors.outlineVariant };
  return (
    <View style={[styles.badge, colorStyle]}>
      <Text variant="badge" color={isAccented ? 'primary' : 'onSurfaceVariant'} isNumeric>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderWidth: 1, paddingHorizontal: 6, paddingVertical: SPACING.xs },
});
