import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PanelRow } from '@/components/Panel';
import type { Roster } from '@/domain/roster/types';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useAppNavigation } from '@/navigation/routes';
import { useActions } from '@/store/hooks';

import { type SwipeAction, SwipeableRow } from './SwipeableRow';

export const RosterRow = memo(function RosterRow({ roster, isFirst }: { roster: Roster; isFirst: boolean }) {
  const { t } = useTranslation();
  const { formatCaption } = useFormatters();
  const { formatDay } = useDateFormatters();
  const navigation = useAppNavigation();
  const { deleteRoster } = useActions();
  const confirmDelete = useDeleteConfirmation();

  const caption = formatCaption([
    t('count.members', { count: roster.members.length }),
    t('rosters.lastUsed', { day: formatDay(roster.lastUsedAt, 'day') }),
  ]);
  const actions: SwipeAction[] = [
    {
      name: 'rename',
      label: t('common.rename'),
      icon: 'edit-2',
      background: 'primaryContainer',
      color: 'primary',
      onPress: () => navigation.navigate('RosterNameSheet', { rosterId: roster.id }),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-2',
      background: 'error',
      color: 'onError',
      onPress: () => confirmDelete(roster.name, t('rosters.deleteMessage'), () => deleteRoster(roster.id)),
    },
  ];

  return (
    <PanelRow isFirst={isFirst}>
      <SwipeableRow
        label={roster.name}
        hint={caption}
        actions={actions}
        onPress={() => navigation.navigate('Roster', { rosterId: roster.id })}
      >
        <ListRow
          icon="users"
          title={roster.name}
          caption={caption}
          trailing={<Icon name="chevron-right" size={18} />}
        />
      </SwipeableRow>
    </PanelRow>
  );
});
