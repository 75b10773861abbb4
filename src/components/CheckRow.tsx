import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { CheckIndicator } from './CheckIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; note?: string; isChecked: boolean; onToggle: () => void };

export function CheckRow({ label, note, isChecked, onToggle }: Props) {
  const { colors } = useAppTheme();
  const { device } = useServices();

  function handlePress() {
    device.playHaptic('selection');
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={note}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, isChecked && { backgroundColor: colors.primaryContainer }]}
    >
      <CheckIndicator isChecked={isChecked} />
      <Text variant="section" color={isChecked ? 'primary' : 'onSurface'} style={layout.fill}>
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  note: { maxWidth: '40%', textAlign: 'right' },
});
