import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GroupKind } from '@/domain/roster/types';

/** A sheet with an optional record id edits that record, and creates one when no record has the id. */
export type RouteParams = {
  Rosters: undefined;
  Roster: { rosterId: string };
  Result: { rosterId: string };
  History: { rosterId: string };
  Settings: undefined;
  ManageTags: undefined;
  Backup: undefined;

  RosterNameSheet: { rosterId?: string };
  MemberSheet: { rosterId: string; memberId?: string };
  TagSheet: { rosterId: string; tagId?: string; spreadsNewTag?: boolean };
  PasteSheet: { rosterId: string };
  SplitSettingsSheet: { rosterId: string };
  GroupListSheet: { rosterId: string; kind: GroupKind };
  GroupSheet: { rosterId: string; kind: GroupKind; groupId?: string };
  SpreadTagsSheet: { rosterId: string };
  AttendanceSheet: { rosterId: string };
  TeamStyleSheet: { rosterId: string; teamIndex: number };
  UnlockSheet: undefined;
  LanguageSheet: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
