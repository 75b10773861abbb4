import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { countTaggedMembers } from '@/domain/roster/tags';
import type { Roster } from '@/domain/roster/types';
import type { RouteProps } from '@/navigation/routes';
import { useSelector } from '@/store/hooks';
import { layout } from '@/theme/metrics';

export function ManageTagsScreen({ navigation }: RouteProps<'ManageTags'>) {
  const { t } = useTranslation();
  const rosters = useSelector((state) => state.rosters);

  function renderRosterTags(roster: Roster) {
    return (
      <Section title={roster.name}>
        {roster.tags.map((tag) => (
          <ListRow
            key={tag.id}
            icon="tag"
            title={tag.label}
            caption={t('count.members', { count: countTaggedMembers(roster, tag.id) })}
            onPress={() => navigation.navigate('TagSheet', { rosterId: roster.id, tagId: tag.id })}
          />
        ))}
        <ListRow
          title={t('tags.new')}
          titleColor="primary"
          label={t('tags.newInRoster', { name: roster.name })}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => navigation.navigate('TagSheet', { rosterId: roster.id })}
        />
      </Section>
    );
  }

  return (
    <Screen header={<TitleBar title={t('settings.manageTags')} />}>
      {rosters.length === 0 ? (
        <EmptyState title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />
      ) : (
        <FlatList
          data={sortBy(rosters, [(roster) => roster.name.toLowerCase()])}
          contentContainerStyle={layout.page}
          ListHeaderComponent={
            <View style={layout.listHeader}>
              <Text color="onSurfaceVariant">{t('tags.explanation')}</Text>
            </View>
          }
          renderItem={({ item }) => renderRosterTags(item)}
        />
      )}
    </Screen>
  );
}
