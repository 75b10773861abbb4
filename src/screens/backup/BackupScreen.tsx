import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Callout } from '@/components/Callout';
import { ListRow } from '@/components/ListRow';
import { ModalUnderlay } from '@/components/ModalUnderlay';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { useBusyAction } from '@/components/useBusyAction';
import { useServices } from '@/services/ServicesContext';
import { type BackupResult, pickBackup } from '@/storage/backup';
import { BYTES_PER_MEGABYTE, MAX_DATABASE_BYTES } from '@/storage/sizeLimits';
import { layout } from '@/theme/metrics';

import { ExportRow } from './ExportRow';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen() {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const [pickResult, setPickResult] = useState<BackupResult | null>(null);
  const [isPicking, pickFile] = useBusyAction(async () => {
    setPickResult(null);
    setPickResult(await pickBackup(filePicker));
  });

  return (
    <>
      <ModalUnderlay isCovered={pickResult?.backup !== undefined}>
        <Screen header={<TitleBar title={t('backup.title')} />}>
          <ScrollView contentContainerStyle={[layout.page, layout.stack]}>
            <Text color="onSurfaceVariant">{t('backup.explanation')}</Text>
            <Panel>
              <ExportRow />
              <ListRow
                icon="download"
                title={t('backup.pick')}
                caption={t('backup.pickCaption')}
                isBusy={isPicking}
                onPress={pickFile}
              />
            </Panel>
            {pickResult?.error && (
              <Callout
                severity="error"
                message={t(`backup.error.${pickResult.error}`, {
                  limit: MAX_DATABASE_BYTES / BYTES_PER_MEGABYTE,
                })}
              />
            )}
            <Text variant="caption" color="onSurfaceVariant">
              {t('backup.proNote')}
            </Text>
          </ScrollView>
        </Screen>
      </ModalUnderlay>
      {pickResult?.backup && <RestoreSheet backup={pickResult.backup} onClose={() => setPickResult(null)} />}
    </>
  );
}
