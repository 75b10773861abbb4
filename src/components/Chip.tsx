import { StyleSheet } from 'react-native';

import { layout, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  role: 'button' | 'checkbox' | 'radio';
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
};

export function Chip({ label, role, onPress, icon, isSelected }: Props) {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'primary' : 'onSurface';
  const iconName = isSelected ? 'check' : icon;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      {iconName && <Icon name={iconName} size={15} color={contentColor} />}
      <Text variant="label" color={contentColor} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
  },
});
