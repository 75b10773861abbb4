import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Panel } from './Panel';
import { Text } from './Text';

/** A panel under a heading. Each child is one row. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Panel>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, marginBottom: SPACING.lg } });
