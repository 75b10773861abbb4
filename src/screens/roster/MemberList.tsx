import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { NoSearchResults } from '@/components/NoSearchResults';
import { PanelRow } from '@/components/Panel';
import { searchMembers } from '@/domain/roster/searchMembers';
import type { Member } from '@/domain/roster/types';
import { useSelector } from '@/store/hooks';
import { selectMember, selectRoster } from '@/store/selectors';
import { layout } from '@/theme/metrics';

type RenderMember = (member: Member) => ReactNode;

type ItemProps = { rosterId: string; memberId: string; isFirst: boolean; renderMember: RenderMember };

const MemberItem = memo(function MemberItem({ rosterId, memberId, isFirst, renderMember }: ItemProps) {
  const member = useSelector((state) => selectMember(state, rosterId, memberId));
  return member && <PanelRow isFirst={isFirst}>{renderMember(member)}</PanelRow>;
});

type Props = { rosterId: string; query: string; header: ReactNode; renderMember: RenderMember };

/** The list subscribes to ids and each item to its own member, so an edit re-renders one row. */
export function MemberList({ rosterId, query, header, renderMember }: Props) {
  const memberIds = useSelector(
    useShallow((state) => searchMembers(selectRoster(state, rosterId).members, query).map(({ id }) => id)),
  );
  return (
    <FlatList
      data={memberIds}
      keyExtractor={(memberId) => memberId}
      initialNumToRender={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
      ListHeaderComponent={<View style={layout.listHeader}>{header}</View>}
      ListEmptyComponent={NoSearchResults}
      renderItem={({ item, index }) => (
        <MemberItem rosterId={rosterId} memberId={item} isFirst={index === 0} renderMember={renderMember} />
      )}
    />
  );
}
