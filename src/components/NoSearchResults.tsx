import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';
import { Panel } from './Panel';

export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <Panel>
      <ListRow icon="search" title={t('search.noResults')} caption={t('search.noResultsHint')} />
    </Panel>
  );
}
