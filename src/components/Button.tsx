import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { layout, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The border and padding beside a label. Subtract it to align a text button with other text. */
export const BUTTON_INSET = 7;

type ButtonColors = { background: ColorRole; border: ColorRole; content: ColorRole };

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', border: 'primary', content: 'primary' },
  secondary: { background: 'surfaceVariant', border: 'outlineVariant', content: 'onSurface' },
  danger: { background: 'transparent', border: 'error', content: 'error' },
  text: { background: 'transparent', border: 'transparent', content: 'primary' },
  mutedText: { background: 'transparent', border: 'transparent', content: 'onSurfaceVariant' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  background: 'background',
  border: 'outlineVariant',
  content: 'onSurfaceVariant',
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  /** See `Touchable`. */
  ignoresSecondTap?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isLarge = variant === 'primary',
  isDisabled = false,
  isBusy = false,
  ignoresSecondTap,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useAppTheme();
  const { background, border, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      ignoresSecondTap={ignoresSecondTap}
      style={[
        styles.button,
        isLarge && styles.largeButton,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && <Icon name={icon} size={isLarge ? 20 : 17} color={content} />}
      <Text variant={isLarge ? 'section' : 'label'} color={content} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: BUTTON_INSET - 1,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
  },
  largeButton: { minHeight: 52 },
});
