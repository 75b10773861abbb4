import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';

import { UnreadableDataNotice } from './UnreadableDataNotice';

export function Welcome() {
  const { t } = useTranslation();
  return (
    <EmptyState
      hasPlayers
      title={t('welcome.title')}
      message={t('welcome.message')}
      notice={<UnreadableDataNotice />}
    >
      <Panel>
        <ListRow icon="clipboard" title={t('welcome.addTitle')} caption={t('welcome.addCaption')} />
        <ListRow icon="check-square" title={t('welcome.tickTitle')} caption={t('welcome.tickCaption')} />
        <ListRow icon="shuffle" title={t('welcome.splitTitle')} caption={t('welcome.splitCaption')} />
      </Panel>
    </EmptyState>
  );
}
