import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

export function IconSquare({ name }: { name: IconName }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.square, { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant }]}
    >
      <Icon name={name} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 42, height: 42, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
