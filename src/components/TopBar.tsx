import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

/** One row of the area above a screen's content. */
export function TopBar({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <View style={[layout.contentWidth, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
});
