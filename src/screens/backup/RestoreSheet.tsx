import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { PanelRow } from '@/components/Panel';
import { Sheet, SHEET_SCROLL_PROPS } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { createRestorePlan, type RestoreChoice, type RestoreItem } from '@/domain/roster/restorePlan';
import { useLimitCheck } from '@/hooks/useLimitCheck';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import type { Backup } from '@/storage/backup';
import { useActions, useSelector } from '@/store/hooks';
import { selectStoredRosterIds } from '@/store/selectors';
import { layout } from '@/theme/metrics';

import { RestoreRow } from './RestoreRow';

export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatters();
  const { restoreRosters } = useActions();
  const checkLimit = useLimitCheck();
  const storedRosterIds = useSelector(useShallow(selectStoredRosterIds));
  const [plan, setPlan] = useState(() => createRestorePlan(backup.rosters, storedRosterIds));
  const restoredCount = plan.filter(({ choice }) => choice !== 'keepExisting').length;
  const restoredLabel = t('count.rosters', { count: restoredCount });

  function setChoice(changedItem: RestoreItem, choice: RestoreChoice) {
    setPlan(plan.map((item) => (item === changedItem ? { ...item, choice } : item)));
  }

  function restorePlanAndClose() {
    if (!checkLimit(restoreRosters(plan))) return;
    showToast('success', t('backup.restored', { rosters: restoredLabel }));
    onClose();
  }

  return (
    <Sheet
      title={t('backup.previewTitle')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={
            restoredCount > 0 ? t('backup.restore', { rosters: restoredLabel }) : t('backup.nothingToRestore')
          }
          isDisabled={restoredCount === 0}
          onPress={restorePlanAndClose}
        />
      }
    >
      <FlatList
        {...SHEET_SCROLL_PROPS}
        data={plan}
        keyExtractor={({ roster }) => roster.id}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <Text variant="captionStrong" color="onSurfaceVariant">
              {t('backup.previewSummary', {
                rosters: t('count.rosters', { count: plan.length }),
                dayAndTime: formatDayAndTime(backup.exportedAt),
              })}
            </Text>
          </View>
        }
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0}>
            <RestoreRow item={item} onChange={(choice) => setChoice(item, choice)} />
          </PanelRow>
        )}
      />
    </Sheet>
  );
}
