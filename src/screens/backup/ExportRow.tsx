import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/DialogHost';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useBusyAction } from '@/components/useBusyAction';
import { useServices } from '@/services/ServicesContext';
import { serializeBackup } from '@/storage/backup';
import { useSelector } from '@/store/hooks';

export function ExportRow() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showDialog = useDialog();
  const rosters = useSelector((state) => state.rosters);
  const hasUnreadableRoster = useSelector(
    ({ unreadableData }) => unreadableData.rosterIds.length > 0 || unreadableData.isKeyListUnreadable,
  );

  const [isExporting, exportBackup] = useBusyAction(() =>
    sharing
      .shareJson(`evensides-backup-${dayjs().format('YYYY-MM-DD')}.json`, serializeBackup(rosters))
      .catch(() => showToast('error', t('share.failed'))),
  );

  function requestExport() {
    const paragraphs: string[] = [t('backup.exportMessage')];
    if (hasUnreadableRoster) paragraphs.push(t('backup.exportOmitsUnreadable'));
    showDialog({
      title: t('backup.export'),
      message: paragraphs.join('\n\n'),
      confirmation: { label: t('backup.exportConfirm'), onConfirm: exportBackup, isSafe: true },
    });
  }

  if (rosters.length === 0) {
    return (
      <ListRow
        icon="upload"
        title={t('backup.export')}
        titleColor="onSurfaceVariant"
        caption={t('backup.nothingToExport')}
      />
    );
  }
  return (
    <ListRow
      icon="upload"
      title={t('backup.export')}
      caption={t('backup.exportCaption', { rosters: t('count.rosters', { count: rosters.length }) })}
      isBusy={isExporting}
      onPress={requestExport}
    />
  );
}
