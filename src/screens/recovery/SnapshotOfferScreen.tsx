import { useTranslation } from 'react-i18next';

import { BrandBar } from '@/components/BrandBar';
import { Button } from '@/components/Button';
import { useDialog } from '@/components/DialogHost';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { RosterSummaryRow } from '@/components/RosterSummaryRow';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useLimitCheck } from '@/hooks/useLimitCheck';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import type { Backup } from '@/storage/backup';
import { useActions } from '@/store/hooks';

/** Replaces the navigator until the user decides, since a new roster would end the offer at the next start. */
export function SnapshotOfferScreen({ snapshot }: { snapshot: Backup }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatters();
  const { restoreSnapshot, deleteSnapshot } = useActions();
  const showDialog = useDialog();
  const checkLimit = useLimitCheck();
  const rosterCountLabel = t('count.rosters', { count: snapshot.rosters.length });

  function acceptSnapshot() {
    if (checkLimit(restoreSnapshot()))
      showToast('success', t('backup.restored', { rosters: rosterCountLabel }));
  }

  function discardSnapshot() {
    deleteSnapshot().catch(() => showToast('error', t('storage.deleteFailed')));
  }

  function requestDiscard() {
    showDialog({
      title: t('snapshot.discardTitle'),
      message: t('snapshot.discardMessage'),
      confirmation: { label: t('common.delete'), onConfirm: discardSnapshot },
    });
  }

  return (
    <Screen
      header={<BrandBar />}
      footer={
        <>
          <Button label={t('snapshot.decline')} onPress={requestDiscard} />
          <Button
            variant="primary"
            label={t('backup.restore', { rosters: rosterCountLabel })}
            onPress={acceptSnapshot}
          />
        </>
      }
    >
      <EmptyState
        title={t('snapshot.title')}
        message={t('snapshot.message', { dayAndTime: formatDayAndTime(snapshot.exportedAt) })}
      >
        <Panel>
          {snapshot.rosters.map((roster) => (
            <RosterSummaryRow key={roster.id} roster={roster} />
          ))}
        </Panel>
      </EmptyState>
    </Screen>
  );
}
