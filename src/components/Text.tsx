import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import type { ColorRole } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';

const PaperText = customText<TextVariant>();

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Uses tabular numerals, so that a changing count keeps its width. */
  isNumeric?: boolean;
  children: ReactNode;
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  isNumeric,
  style,
  ...props
}: Props) {
  const { colors } = useAppTheme();
  return (
    <PaperText
      variant={variant}
      style={[
        { color: colors[color], minWidth: 0, flexShrink: 0 },
        isCentered && { textAlign: 'center' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
