import { Pressable, StyleSheet, Text, View } from 'react-native';

import { WindowOverlay } from '@/components/WindowOverlay';
import { DARK_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

import { useDevState } from './devState';

/** Shows the stand-in ad, and resolves when it is closed. */
export async function playStandInAd(): Promise<void> {
  await new Promise<void>((closeAd) => useDevState.setState({ closeAd }));
  useDevState.setState({ closeAd: null });
}

export function StandInAd() {
  const { closeAd, adMode } = useDevState();
  if (!closeAd) return null;
  return (
    <WindowOverlay>
      <View style={[StyleSheet.absoluteFill, styles.ad]}>
        <Text style={[TEXT_STYLES.headline, styles.text]}>Stand-in ad</Text>
        <Text style={[TEXT_STYLES.body, styles.text]}>Mode: {adMode}</Text>
        <Pressable role="button" onPress={() => closeAd()} style={styles.button}>
          <Text style={[TEXT_STYLES.section, styles.text]}>Close ad</Text>
        </Pressable>
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  ad: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: DARK_COLORS.background,
  },
  text: { color: DARK_COLORS.onSurface },
  button: { padding: SPACING.lg, borderWidth: 1, borderColor: DARK_COLORS.primary },
});
