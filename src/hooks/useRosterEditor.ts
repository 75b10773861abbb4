import type { Roster } from '@/domain/roster/types';
import { useActions } from '@/store/hooks';

import { useLimitCheck } from './useLimitCheck';

/** Returns a function that saves an edit and returns true, or explains the limit that refused it. */
export function useRosterEditor(rosterId: string): (applyEdit: (roster: Roster) => Roster) => boolean {
  const { editRoster } = useActions();
  const checkLimit = useLimitCheck();
  return (applyEdit) => checkLimit(editRoster(rosterId, applyEdit));
}
