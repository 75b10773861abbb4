import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useDialog } from '@/components/DialogHost';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { showToast } from '@/components/Toast';
import { deleteHistoryEntry } from '@/domain/roster/history';
import { getHistoryDisplayTeams } from '@/domain/teams/displayTeams';
import { canReopenEntry } from '@/domain/teams/revisions';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useTeamSharing } from '@/hooks/useTeamSharing';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useRoster } from '@/store/hooks';
import { layout, SPACING } from '@/theme/metrics';

import { EntryHeader } from './EntryHeader';
import { HistoryTeamRow } from './HistoryTeamRow';

export function HistoryScreen({ navigation, route }: RouteProps<'History'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const { reopenSplit } = useActions();
  const showDialog = useDialog();
  const { shareText, shareImage, imageTimestamp, imageView } = useTeamSharing();
  const sections = roster.history.map((entry) => ({
    key: entry.id,
    entry,
    data: getHistoryDisplayTeams(entry),
  }));

  function deleteEntry(entryId: string) {
    editRoster((current) => deleteHistoryEntry(current, entryId));
    showToast('success', t('history.deleted'));
  }

  function requestDelete(entryId: string) {
    showDialog({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmation: { label: t('common.delete'), onConfirm: () => deleteEntry(entryId) },
    });
  }

  const [openedAtMs] = useState(Date.now);
  const latestEntry = roster.history.at(0);
  const footer = latestEntry && canReopenEntry(roster, latestEntry, openedAtMs) && (
    <Button
      variant="primary"
      icon="users"
      label={t('history.reopen')}
      onPress={() => {
        reopenSplit(rosterId, latestEntry);
        navigation.replace('Result', { rosterId });
      }}
    />
  );

  return (
    <>
      {imageView}
      <Screen header={<TitleBar title={t('history.title')} />} footer={footer}>
        {sections.length === 0 ? (
          <EmptyState title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
        ) : (
          <SectionList
            sections={sections}
            keyExtractor={(team) => String(team.teamIndex)}
            initialNumToRender={24}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={layout.page}
            renderSectionHeader={({ section: { entry, data: teams } }) => (
              <EntryHeader
                confirmedAt={entry.confirmedAt}
                teams={teams}
                isSharingImage={imageTimestamp === entry.confirmedAt}
                onShareText={() => shareText(teams)}
                onShareImage={() =>
                  shareImage({ rosterName: roster.name, timestamp: entry.confirmedAt, teams })
                }
                onDelete={() => requestDelete(entry.id)}
              />
            )}
            renderItem={({ item }) => <HistoryTeamRow team={item} />}
            renderSectionFooter={() => <View style={styles.sectionGap} />}
          />
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ sectionGap: { height: SPACING.md } });
