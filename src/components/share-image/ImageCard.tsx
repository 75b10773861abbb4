import { StyleSheet, Text, View } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import { BibIcon } from '@/components/BibIcon';
import type { DisplayTeam } from '@/domain/teams/displayTeams';
import { useFormatters } from '@/i18n/useFormatters';
import { DARK_COLORS, TEAM_COLORS } from '@/theme/colors';

import { getNameColumnSpan, type ImageLayout } from './imageLayout';
import { getUnitSize, type ImageStyles } from './imageStyles';

function BackgroundRect(paint: RectProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Rect width="100%" height="100%" {...paint} />
      </Svg>
    </View>
  );
}

type Props = { team: DisplayTeam; imageLayout: ImageLayout; styles: ImageStyles };

/** SVG draws the card. The names are native text, because SVG text neither wraps nor falls back to emoji. */
export function ImageCard({ team, imageLayout, styles }: Props) {
  const { formatTeamName, formatTeamSize } = useFormatters();
  const { nameColumnWidth } = imageLayout;
  const unitSize = getUnitSize(imageLayout);
  return (
    <View style={styles.card}>
      <BackgroundRect
        fill={DARK_COLORS.surface}
        stroke={DARK_COLORS.outlineVariant}
        strokeWidth={2 * unitSize}
      />
      <View style={styles.cardHeader}>
        <BackgroundRect fill={TEAM_COLORS[team.colorIndex].hex} />
        <View>
          <BibIcon size={22 * unitSize} />
        </View>
        <Text allowFontScaling={false} style={styles.teamName}>
          {formatTeamName(team)}
        </Text>
        <Text allowFontScaling={false} style={styles.teamSize}>
          {formatTeamSize(team)}
        </Text>
      </View>
      <View style={styles.names}>
        {team.members.map((member, memberIndex) => (
          <View
            key={memberIndex}
            style={[
              styles.nameCell,
              { width: getNameColumnSpan(member, nameColumnWidth) * nameColumnWidth * unitSize },
            ]}
          >
            <Text allowFontScaling={false} style={styles.name}>
              {member.name}
            </Text>
            {member.skill !== null && (
              <Text allowFontScaling={false} style={styles.skill}>
                {member.skill}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
