import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { getProFeatureRowProps } from '@/components/proFeatures';
import { Sheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_GROUP_SIZE, MIN_GROUP_SIZE } from '@/domain/limits';
import { getGroups } from '@/domain/roster/groups';
import { getMemberNames } from '@/domain/roster/members';
import { useFormatters } from '@/i18n/useFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useRoster } from '@/store/hooks';
import { layout } from '@/theme/metrics';

export function GroupListSheet({ navigation, route }: RouteProps<'GroupListSheet'>) {
  const { rosterId, kind } = route.params;
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const roster = useRoster(rosterId);
  const groups = getGroups(roster, kind);
  const { icon, title } = getProFeatureRowProps(t, kind);
  const openGroupSheet = (groupId?: string) => navigation.navigate('GroupSheet', { rosterId, kind, groupId });

  return (
    <Sheet
      title={title}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            icon="plus"
            label={t('groups.new')}
            onPress={openGroupSheet}
            style={layout.fill}
          />
          <Button
            variant="primary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
            style={layout.fill}
          />
        </ButtonRow>
      }
    >
      <SheetBody>
        <Text color="onSurfaceVariant">{t(`groups.${kind}Hint`)}</Text>
        <Panel>
          {groups.length === 0 && (
            <ListRow
              icon={icon}
              title={t('groups.emptyTitle')}
              caption={t('groups.emptyHint', { min: MIN_GROUP_SIZE, max: MAX_GROUP_SIZE })}
            />
          )}
          {groups.map((group) => (
            <ListRow
              key={group.id}
              icon={icon}
              title={formatList(getMemberNames(roster, group.memberIds))}
              caption={t('count.people', { count: group.memberIds.length })}
              onPress={() => openGroupSheet(group.id)}
            />
          ))}
        </Panel>
      </SheetBody>
    </Sheet>
  );
}
