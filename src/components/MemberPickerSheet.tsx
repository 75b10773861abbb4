import { type ComponentProps, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { searchMembers } from '@/domain/roster/searchMembers';
import type { Member } from '@/domain/roster/types';
import { layout } from '@/theme/metrics';

import { CheckRow } from './CheckRow';
import { NoSearchResults } from './NoSearchResults';
import { PanelRow } from './Panel';
import { SearchField } from './SearchField';
import { Sheet, SHEET_SCROLL_PROPS } from './Sheet';

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_MEMBER_COUNT = 10;

type Props = Pick<ComponentProps<typeof Sheet>, 'title' | 'footer' | 'hasUnsavedChanges'> & {
  header: ReactNode;
  members: Member[];
  isChecked: (member: Member) => boolean;
  onToggle: (member: Member) => void;
};

export function MemberPickerSheet({ header, members, isChecked, onToggle, ...sheetProps }: Props) {
  const [query, setQuery] = useState('');
  const isSearchable = members.length >= MIN_SEARCHABLE_MEMBER_COUNT;
  return (
    <Sheet isFullHeight={isSearchable} {...sheetProps}>
      <FlatList
        {...SHEET_SCROLL_PROPS}
        data={searchMembers(members, query)}
        initialNumToRender={16}
        windowSize={5}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            {header}
            {isSearchable && <SearchField query={query} onChange={setQuery} />}
          </View>
        }
        ListEmptyComponent={NoSearchResults}
        renderItem={({ item: member, index }) => (
          <PanelRow isFirst={index === 0}>
            <CheckRow label={member.name} isChecked={isChecked(member)} onToggle={() => onToggle(member)} />
          </PanelRow>
        )}
      />
    </Sheet>
  );
}
