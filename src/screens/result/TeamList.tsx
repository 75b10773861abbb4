import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList, View } from 'react-native';

import { Entrance } from '@/components/Entrance';
import { Text } from '@/components/Text';
import type { DisplayMember, DisplayTeam } from '@/domain/teams/displayTeams';
import type { Revision } from '@/domain/teams/revisions';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { layout, SPACING } from '@/theme/metrics';

import { type CardSegment, getCardSegments, getNameLayout } from './cardLayout';
import { TeamCard } from './TeamCard';

/** The cards of the first screenful. Later ones mount during scrolling and appear without animation. */
const ANIMATED_CARD_COUNT = 8;
const CARD_DELAY_MS = 45;

type Selection = { revision: Revision; memberId: string; teamIndex: number };

type Props = {
  revision: Revision;
  teams: DisplayTeam[];
  notices: ReactElement;
  onSwap: (firstMemberId: string, secondMemberId: string) => void;
  onEditTeam: (teamIndex: number) => void;
};

export function TeamList({ revision, teams, notices, onSwap, onEditTeam }: Props) {
  const { t } = useTranslation();
  const { formatSplitSize } = useFormatters();
  const { device } = useServices();
  const listRef = useRef<ComponentRef<typeof FlatList<CardSegment>>>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [lastSelection, setLastSelection] = useState<Selection | null>(null);
  const selection = lastSelection?.revision === revision ? lastSelection : null;
  const nameLayout = getNameLayout(teams, { width: viewport.width, height: viewport.height - noticesHeight });

  const announcement = t('result.updated', { summary: formatSplitSize(teams) });
  useEffect(() => {
    const hasMoves = revision.arrivals.length + revision.transfers.length > 0;
    // The notice that names the moves is at the top, and announces itself.
    if (hasMoves) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    else AccessibilityInfo.announceForAccessibility(announcement);
  }, [revision, announcement]);

  function handleMemberPress({ id: memberId }: DisplayMember, { teamIndex }: DisplayTeam) {
    device.playHaptic('selection');
    const isSwap = selection !== null && selection.teamIndex !== teamIndex;
    if (isSwap) onSwap(selection.memberId, memberId);
    setLastSelection(isSwap || selection?.memberId === memberId ? null : { revision, memberId, teamIndex });
  }

  function renderSegment(segment: CardSegment, index: number) {
    const card = (
      <TeamCard
        segment={segment}
        nameLayout={nameLayout}
        selectedMemberId={selection?.memberId}
        onMemberPress={(member) => handleMemberPress(member, segment.team)}
        onHeaderPress={() => onEditTeam(segment.team.teamIndex)}
      />
    );
    if (index >= ANIMATED_CARD_COUNT) return card;
    return (
      <Entrance offsetY={SPACING.lg} delayMs={index * CARD_DELAY_MS}>
        {card}
      </Entrance>
    );
  }

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <FlatList
        // Each split remounts the list, which scrolls to the top and plays the entrance again.
        key={revision.historyEntryId}
        ref={listRef}
        data={getCardSegments(teams)}
        initialNumToRender={ANIMATED_CARD_COUNT}
        windowSize={5}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}>{notices}</View>
        }
        ListFooterComponent={
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {t('result.swapHint')}
          </Text>
        }
        renderItem={({ item, index }) => renderSegment(item, index)}
      />
    </View>
  );
}
