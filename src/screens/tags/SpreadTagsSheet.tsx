import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { Sheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { countTaggedMembers } from '@/domain/roster/tags';
import { toggleSpreadTag } from '@/domain/teams/splitCriteria';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import type { RouteProps } from '@/navigation/routes';
import { useRoster } from '@/store/hooks';

export function SpreadTagsSheet({ navigation, route }: RouteProps<'SpreadTagsSheet'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const { spreadTagIds } = roster.splitOptions;

  return (
    <Sheet
      title={t('proFeature.spreadTags.title')}
      footer={<Button variant="primary" label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <SheetBody>
        <Text color="onSurfaceVariant">{t('splitSettings.spreadTagsHint')}</Text>
        <Panel>
          {roster.tags.length === 0 && (
            <ListRow icon="tag" title={t('splitSettings.noTags')} caption={t('splitSettings.noTagsHint')} />
          )}
          {roster.tags.map((tag) => (
            <CheckRow
              key={tag.id}
              label={tag.label}
              note={t('count.members', { count: countTaggedMembers(roster, tag.id) })}
              isChecked={spreadTagIds.includes(tag.id)}
              onToggle={() => editRoster((current) => toggleSpreadTag(current, tag.id))}
            />
          ))}
        </Panel>
        <Button
          icon="plus"
          label={t('tags.new')}
          onPress={() => navigation.navigate('TagSheet', { rosterId, spreadsNewTag: true })}
        />
      </SheetBody>
    </Sheet>
  );
}
