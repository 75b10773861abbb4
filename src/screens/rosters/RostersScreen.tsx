import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { BrandBar } from '@/components/BrandBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { sortByLastUsed } from '@/domain/roster/rosters';
import type { RouteProps } from '@/navigation/routes';
import { useSelector } from '@/store/hooks';
import { layout, SPACING } from '@/theme/metrics';

import { ProStatusButton } from './ProStatusButton';
import { RosterRow } from './RosterRow';
import { UnreadableDataNotice } from './UnreadableDataNotice';
import { Welcome } from './Welcome';

export function RostersScreen({ navigation }: RouteProps<'Rosters'>) {
  const { t } = useTranslation();
  const rosters = useSelector((state) => state.rosters);
  const isEmpty = rosters.length === 0;

  return (
    <Screen
      header={
        <BrandBar>
          <ProStatusButton />
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </BrandBar>
      }
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={isEmpty ? t('rosters.createFirst') : t('rosters.new')}
          onPress={() => navigation.navigate('RosterNameSheet', {})}
        />
      }
    >
      {isEmpty ? (
        <Welcome />
      ) : (
        <FlatList
          data={sortByLastUsed(rosters)}
          contentContainerStyle={layout.page}
          ListHeaderComponent={
            <View style={layout.listHeader}>
              <UnreadableDataNotice />
              <Text variant="section" role="heading">
                {t('rosters.title')} <Text color="onSurfaceVariant">{rosters.length}</Text>
              </Text>
            </View>
          }
          ListFooterComponent={
            <Text variant="caption" color="onSurfaceVariant" isCentered aria-hidden style={styles.hint}>
              {t('rosters.swipeHint')}
            </Text>
          }
          renderItem={({ item, index }) => <RosterRow roster={item} isFirst={index === 0} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.md } });
