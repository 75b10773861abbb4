import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

/** The action bar at the bottom of a screen or sheet, clear of the home indicator. */
export function Footer({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  if (!children) return <View style={{ height: bottom }} />;
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.appBar, borderColor: colors.outlineVariant, paddingBottom: bottom },
      ]}
    >
      <View style={[layout.contentWidth, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
