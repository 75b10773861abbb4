import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BibIcon } from '@/components/BibIcon';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DisplayMember } from '@/domain/teams/displayTeams';
import { useFormatters } from '@/i18n/useFormatters';
import { TEAM_COLORS } from '@/theme/colors';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { CARD_HEADER_HEIGHT, CARD_PADDING, type CardSegment, type NameLayout } from './cardLayout';
import { NameCell } from './NameCell';

type Props = {
  segment: CardSegment;
  nameLayout: NameLayout;
  selectedMemberId: string | undefined;
  onMemberPress: (member: DisplayMember) => void;
  onHeaderPress: () => void;
};

export function TeamCard({ segment, nameLayout, selectedMemberId, onMemberPress, onHeaderPress }: Props) {
  const { team, members, isFirst, isLast } = segment;
  const { t } = useTranslation();
  const { formatTeamName, formatTeamSize } = useFormatters();
  const { colors } = useAppTheme();
  const teamName = formatTeamName(team);
  const teamSize = formatTeamSize(team);

  return (
    <View testID={`team-card-${team.teamIndex}`}>
      {isFirst && (
        <Touchable
          role="button"
          label={`${teamName}, ${teamSize}`}
          accessibilityHint={t('result.editTeam')}
          onPress={onHeaderPress}
          style={[styles.header, { backgroundColor: TEAM_COLORS[team.colorIndex].hex }]}
        >
          <View style={[layout.row, styles.title]}>
            <BibIcon size={22} />
            <Text variant="teamTitle" color="onTeamColor" style={layout.shrink}>
              {teamName}
            </Text>
            <Icon name="chevron-down" size={16} color="onTeamColor" />
          </View>
          <Text variant="label" color="onTeamColor" isNumeric style={styles.title}>
            {teamSize}
          </Text>
        </Touchable>
      )}
      <View
        style={[
          styles.body,
          isFirst && styles.firstBody,
          isLast && styles.lastBody,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <View style={styles.nameGrid}>
          {members.map((member) => (
            <NameCell
              key={member.id}
              member={member}
              nameLayout={nameLayout}
              isSelected={member.id === selectedMemberId}
              onPress={() => onMemberPress(member)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: CARD_HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  title: { maxWidth: '100%' },
  // Yoga resolves a cell's percentage `minWidth` without its row's padding and border, so the grid has neither.
  nameGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  body: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  firstBody: { paddingTop: CARD_PADDING },
  lastBody: { paddingBottom: CARD_PADDING - 1, borderBottomWidth: 1, marginBottom: SPACING.md },
});
