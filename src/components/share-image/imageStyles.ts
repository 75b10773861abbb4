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
  const unitSize = getUnitSize(imageLayout);
  const { padding, gap, cardPadding, cardHeaderHeight, nameFontSize, namePadding } = IMAGE_METRICS;
  const createTextStyle = (variant: TextVariant, fontSize: number, color: string) => ({
    fontFamily: TEXT_STYLES[variant].fontFamily,
    fontSize: fontSize * unitSize,
    lineHeight: Math.round(fontSize * 1.36) * unitSize,
    color,
  });

  return StyleSheet.create({
    image: {
      width: Math.ceil(imageLayout.width * unitSize),
      padding: padding * unitSize,
      gap: gap * unitSize,
      backgroundColor: DARK_COLORS.surfaceVariant,
    },
    title: createTextStyle('title', 30, DARK_COLORS.onSurface),
    subtitle: createTextStyle('body', 16, DARK_COLORS.onSurfaceVariant),
    cardRow: { flexDirection: 'row', gap: gap * unitSize },
    card: { width: imageLayout.cardWidth * unitSize },
    cardHeader: {
      minHeight: cardHeaderHeight * unitSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10 * unitSize,
      paddingHorizontal: (cardPadding + namePadding) * unitSize,
      paddingVertical: 6 * unitSize,
    },
    teamName: { ...createTextStyle('teamTitle', 19, DARK_COLORS.onTeamColor), flex: 1, minWidth: 0 },
    teamSize: createTextStyle('label', 14, DARK_COLORS.onTeamColor),
    names: { flexDirection: 'row', flexWrap: 'wrap', padding: cardPadding * unitSize },
    nameCell: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8 * unitSize,
      paddingHorizontal: namePadding * unitSize,
      paddingVertical: 4 * unitSize,
    },
    name: {
      ...createTextStyle('resultName', nameFontSize, DARK_COLORS.onSurface),
      flexShrink: 1,
      minWidth: 0,
    },
    skill: createTextStyle('label', 16, DARK_COLORS.primary),
    brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 * unitSize },
    brandName: createTextStyle('label', 15, DARK_COLORS.onSurface),
    brandAccent: { color: DARK_COLORS.primary },
  });
}
