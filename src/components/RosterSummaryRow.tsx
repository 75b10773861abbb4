import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roster } from '@/domain/roster/types';
import { useFormatters } from '@/i18n/useFormatters';

import { ListRow } from './ListRow';

/** What a roster in a backup or snapshot holds. */
export function RosterSummaryRow({ roster, trailing }: { roster: Roster; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { formatCaption } = useFormatters();
  const caption = formatCaption([
    t('count.members', { count: roster.members.length }),
    t('count.splits', { count: roster.history.length }),
  ]);
  return <ListRow icon="users" title={roster.name} caption={caption} trailing={trailing} />;
}
