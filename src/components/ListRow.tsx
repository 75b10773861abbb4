import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { layout, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Partial<Omit<ComponentProps<typeof Touchable>, 'style' | 'children'>> & {
  title: string;
  titleColor?: ColorRole;
  caption?: string;
  icon?: IconName;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Replaces the chevron with a spinner. */
  isBusy?: boolean;
};

export function ListRow({
  title,
  titleColor,
  caption,
  icon,
  trailing,
  isBusy,
  onPress,
  ...touchableProps
}: Props) {
  const indicator = isBusy ? <Spinner /> : <Icon name="chevron-right" size={18} />;
  const content = (
    <>
      {icon && <IconSquare name={icon} />}
      <View style={layout.fill}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {caption}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && indicator)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="button"
      label={title}
      accessibilityHint={caption}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
