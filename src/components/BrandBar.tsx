import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Logo } from './Logo';
import { Text } from './Text';
import { TopBar } from './TopBar';

/** A top bar with the logo and the app's name. `children` are its actions. */
export function BrandBar({ children }: { children?: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <TopBar>
      <View style={[layout.row, styles.brand]}>
        <Logo size={24} colors={colors} />
        <Text variant="title" role="heading" allowFontScaling={false}>
          Even
          <Text variant="title" color="primary" allowFontScaling={false}>
            Sides
          </Text>
        </Text>
      </View>
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, gap: 6, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
