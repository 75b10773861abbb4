import { StyleSheet, View } from 'react-native';

import { BibIcon } from '@/components/BibIcon';
import { PanelRow } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { DisplayTeam } from '@/domain/teams/displayTeams';
import { getTeamLetter } from '@/domain/teams/teamStyles';
import { useFormatters } from '@/i18n/useFormatters';
import { TEAM_COLORS } from '@/theme/colors';
import { layout, SPACING } from '@/theme/metrics';

/** Uses no-break spaces and word joiners, so that a line breaks between names and not inside one. */
function preventLineBreaks(name: string): string {
  return name.replaceAll(' ', '\u00a0').replace(/[ぁ-ヶー一-鿿](?=.)/g, '$&\u2060');
}

export function HistoryTeamRow({ team }: { team: DisplayTeam }) {
  const { formatList, formatTeamName } = useFormatters();
  const memberNames = team.members.map((member) => member.name);
  return (
    <PanelRow isFirst={false}>
      <View accessible aria-label={`${formatTeamName(team)}: ${formatList(memberNames)}`} style={styles.row}>
        <View style={[styles.swatch, { backgroundColor: TEAM_COLORS[team.colorIndex].hex }]}>
          {team.name === null ? (
            <Text variant="rowTitle" color="onTeamColor">
              {getTeamLetter(team.teamIndex)}
            </Text>
          ) : (
            <BibIcon size={18} />
          )}
        </View>
        <View style={layout.fill}>
          {team.name !== null && <Text variant="rowTitle">{team.name}</Text>}
          <Text>{formatList(memberNames.map(preventLineBreaks))}</Text>
        </View>
      </View>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  swatch: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
});
