import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/navigation/routes';

export function EmptyRoster({ rosterId, topBar }: { rosterId: string; topBar: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      header={topBar}
      footer={
        <>
          <Button
            icon="user-plus"
            label={t('roster.add')}
            onPress={() => navigation.navigate('MemberSheet', { rosterId })}
          />
          <Button
            variant="primary"
            icon="clipboard"
            label={t('paste.title')}
            onPress={() => navigation.navigate('PasteSheet', { rosterId })}
          />
        </>
      }
    >
      <EmptyState title={t('roster.emptyTitle')} message={t('roster.emptyMessage')} />
    </Screen>
  );
}
