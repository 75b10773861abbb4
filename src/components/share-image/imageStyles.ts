import { PixelRatio, StyleSheet } from 'react-native';

import { DARK_COLORS } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

import { IMAGE_METRICS, type ImageLayout } from './imageLayout';

/** Returns the size of one layout unit in points. A capture then has the same pixel size on every device. */
export function getUnitSize({ pixelsPerUnit }: ImageLayout): number {
  return pixelsPerUnit / PixelRatio.get();
}

export type ImageStyles = ReturnType<typeof createImageStyles>;

/** The image is dark in both themes. */
export function createImageStyles(imageLayout: ImageLayout) {
  const unit = getUnitSize(imageLayout);
  const { padding, gap, cardPadding, cardHeaderHeight, nameFontSize, namePadding } = IMAGE_METRICS;
  const createTextStyle = (variant: TextVariant, fontSize: number, color: string) => ({
    fontFamily: TEXT_STYLES[variant].fontFamily,
    fontSize: fontSize * unit,
    lineHeight: Math.round(fontSize * 1.36) * unit,
    color,
  });

  return StyleSheet.create({
    image: {
      width: Math.ceil(imageLayout.width * unit),
      padding: padding * unit,
      gap: gap * unit,
      backgroundColor: DARK_COLORS.surfaceVariant,
    },
    title: createTextStyle('title', 30, DARK_COLORS.onSurface),
    subtitle: createTextStyle('body', 16, DARK_COLORS.onSurfaceVariant),
    cardRow: { flexDirection: 'row', gap: gap * unit },
    card: { width: imageLayout.cardWidth * unit },
    cardHeader: {
      minHeight: cardHeaderHeight * unit,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10 * unit,
      paddingHorizontal: (cardPadding + namePadding) * unit,
      paddingVertical: 6 * unit,
    },
    teamName: { ...createTextStyle('teamTitle', 19, DARK_COLORS.onTeamColor), flex: 1, minWidth: 0 },
    teamSize: createTextStyle('label', 14, DARK_COLORS.onTeamColor),
    names: { flexDirection: 'row', flexWrap: 'wrap', padding: cardPadding * unit },
    nameCell: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8 * unit,
      paddingHorizontal: namePadding * unit,
      paddingVertical: 4 * unit,
    },
    name: {
      ...createTextStyle('resultName', nameFontSize, DARK_COLORS.onSurface),
      flexShrink: 1,
      minWidth: 0,
    },
    skill: createTextStyle('label', 16, DARK_COLORS.primary),
    brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 * unit },
    brandName: createTextStyle('label', 15, DARK_COLORS.onSurface),
    brandAccent: { color: DARK_COLORS.primary },
  });
}
