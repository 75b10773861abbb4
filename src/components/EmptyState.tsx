import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';

import { Pitch } from './Pitch';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  hasPlayers?: boolean;
  /** Shown above the illustration. */
  notice?: ReactNode;
  children?: ReactNode;
};

export function EmptyState({ title, message, hasPlayers = false, notice, children }: Props) {
  return (
    <ScrollView contentContainerStyle={[layout.page, styles.content]} alwaysBounceVertical={false}>
      {notice}
      <Pitch hasPlayers={hasPlayers} />
      <View style={styles.texts}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  texts: { gap: 6, paddingTop: SPACING.sm },
});
