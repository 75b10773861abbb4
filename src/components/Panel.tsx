import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/theme/theme';

/** One divided row of a panel. A virtualized list renders these directly. */
export function PanelRow({ isFirst, children }: { isFirst: boolean; children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.row,
        !isFirst && styles.followingRow,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {children}
    </View>
  );
}

/** Shows each child as a divided row inside one border. */
export function Panel({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <PanelRow isFirst={index === 0}>{child}</PanelRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderWidth: 1 }, followingRow: { borderTopWidth: 0 } });
