import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DisplayMember } from '@/domain/teams/displayTeams';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import type { NameLayout } from './cardLayout';

type Props = { member: DisplayMember; nameLayout: NameLayout; isSelected: boolean; onPress: () => void };

export function NameCell({ member: { name, skill }, nameLayout, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { columnCount, rowHeight } = nameLayout;
  return (
    <Touchable
      role="button"
      label={skill === null ? name : `${name}, ${t('skill.level', { level: skill })}`}
      accessibilityHint={t('result.swapHint')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        // A name wider than its column takes the whole row before it wraps.
        { minWidth: `${Math.floor(100 / columnCount)}%`, minHeight: rowHeight },
        isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
      ]}
    >
      <Text
        variant={columnCount === 1 ? 'resultNameLarge' : 'resultName'}
        color={isSelected ? 'primary' : 'onSurface'}
        style={layout.shrink}
      >
        {name}
      </Text>
      {skill !== null && (
        <Text variant="rowTitle" color="primary" isNumeric>
          {skill}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
