import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorRole;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, onPress, size = 22, color, isDisabled, isBusy, style }: Props) {
  return (
    <Touchable
      role="button"
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={size} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
