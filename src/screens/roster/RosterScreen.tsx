import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { TitleBar } from '@/components/TitleBar';
import { TopBar } from '@/components/TopBar';
import type { RouteProps } from '@/navigation/routes';
import { useSelector } from '@/store/hooks';
import { selectRoster } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { AttendanceMode } from './AttendanceMode';
import { EmptyRoster } from './EmptyRoster';
import { RateMode } from './RateMode';

/** Selects only primitive values from the store, so that a change to one member does not re-render it. */
export function RosterScreen({ navigation, route }: RouteProps<'Roster'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const rosterName = useSelector((state) => selectRoster(state, rosterId).name);
  const memberCount = useSelector((state) => selectRoster(state, rosterId).members.length);
  const isEmpty = memberCount === 0;
  const [isRating, setIsRating] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');

  function closeSearch() {
    setIsSearching(false);
    setQuery('');
  }

  // A filter would hide a member who has just been added, so the search ends when the count changes.
  const [previousMemberCount, setPreviousMemberCount] = useState(memberCount);
  if (memberCount !== previousMemberCount) {
    setPreviousMemberCount(memberCount);
    closeSearch();
  }

  // Back ends the search, then Rate mode, before it leaves the roster.
  usePreventRemove(isSearching || isRating, isSearching ? closeSearch : () => setIsRating(false));

  const topBar = isSearching ? (
    <TopBar>
      <View style={styles.search}>
        <SearchField query={query} onChange={setQuery} autoFocus />
      </View>
      <IconButton icon="x" label={t('search.close')} onPress={closeSearch} />
    </TopBar>
  ) : (
    <TitleBar title={rosterName}>
      {!isEmpty && <IconButton icon="search" label={t('search.open')} onPress={() => setIsSearching(true)} />}
      <IconButton
        icon="clock"
        label={t('history.title')}
        onPress={() => navigation.navigate('History', { rosterId })}
      />
    </TitleBar>
  );

  if (isEmpty) return <EmptyRoster rosterId={rosterId} topBar={topBar} />;
  return isRating ? (
    <RateMode rosterId={rosterId} topBar={topBar} query={query} onDone={() => setIsRating(false)} />
  ) : (
    <AttendanceMode rosterId={rosterId} topBar={topBar} query={query} onRate={() => setIsRating(true)} />
  );
}

const styles = StyleSheet.create({ search: { flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs } });
