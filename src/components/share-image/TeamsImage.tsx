import { chunk, range } from 'es-toolkit';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, PixelRatio, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Logo } from '@/components/Logo';
import { countMembers, type DisplayTeam } from '@/domain/teams/displayTeams';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useFormatters } from '@/i18n/useFormatters';
import type { HostView } from '@/services/types';
import { DARK_COLORS } from '@/theme/colors';

import { ImageCard } from './ImageCard';
import type { ImageLayout } from './imageLayout';
import { createImageStyles, getUnitSize } from './imageStyles';

const BAND_COUNT = 11;

export type ImageContent = { rosterName: string; timestamp: string; teams: DisplayTeam[] };

export type RenderedImage = { view: HostView; heightPx: number };

export type TeamsImageProps = ImageContent & {
  imageLayout: ImageLayout;
  onRender: (image: RenderedImage) => void;
};

/** The view that "Share image" captures. Render it before an opaque screen, which then covers it. */
export function TeamsImage({ rosterName, timestamp, teams, imageLayout, onRender }: TeamsImageProps) {
  const { t } = useTranslation();
  const { formatCaption } = useFormatters();
  const { formatFullDate } = useDateFormatters();
  const viewRef = useRef<HostView>(null);
  const styles = createImageStyles(imageLayout);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const heightPx = PixelRatio.getPixelSizeForLayoutSize(nativeEvent.layout.height);
    if (viewRef.current) onRender({ view: viewRef.current, heightPx });
  }

  return (
    <View aria-hidden style={hostStyles.host}>
      <View
        ref={viewRef}
        testID="teams-image"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.image}
      >
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 1 ${BAND_COUNT}`} preserveAspectRatio="none">
            {range(1, BAND_COUNT, 2).map((y) => (
              <Path key={y} d={`M0 ${y}h1v1H0Z`} fill={DARK_COLORS.surface} opacity={0.7} />
            ))}
          </Svg>
        </View>
        <View>
          <Text allowFontScaling={false} style={styles.title}>
            {rosterName}
          </Text>
          <Text allowFontScaling={false} style={styles.subtitle}>
            {formatCaption([formatFullDate(timestamp), t('count.people', { count: countMembers(teams) })])}
          </Text>
        </View>
        {chunk(teams, imageLayout.cardColumnCount).map((rowTeams) => (
          <View key={rowTeams[0].teamIndex} style={styles.cardRow}>
            {rowTeams.map((team) => (
              <ImageCard key={team.teamIndex} team={team} imageLayout={imageLayout} styles={styles} />
            ))}
          </View>
        ))}
        <View style={styles.brand}>
          <Logo size={19 * getUnitSize(imageLayout)} colors={DARK_COLORS} />
          <Text allowFontScaling={false} style={styles.brandName}>
            Even<Text style={styles.brandAccent}>Sides</Text>
          </Text>
        </View>
      </View>
    </View>
  );
}

const hostStyles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
