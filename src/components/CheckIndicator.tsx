import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/theme/theme';

import { Icon } from './Icon';

/** The box of a checkbox. The control around it has the role and the touch target. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  const { colors } = useAppTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.box, colorStyle]}>
      {isChecked && <Icon name="check" size={18} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
