import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getRemainingRewardMs } from '@/domain/entitlement';
import { useActions, useSelector } from '@/store/hooks';

function useEntitlementExpiry(): void {
  const { refreshEntitlement } = useActions();
  const entitlement = useSelector((state) => state.entitlement);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Timers pause in the background and ignore clock changes, so each check schedules the next.
    function checkExpiry() {
      clearTimeout(timer);
      refreshEntitlement();
      const remainingMs = getRemainingRewardMs(entitlement, Date.now());
      if (remainingMs > 0) timer = setTimeout(checkExpiry, remainingMs);
    }
    checkExpiry();
    const subscription = AppState.addEventListener('change', checkExpiry);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [entitlement, refreshEntitlement]);
}

/** Loads the data at start, saves when the app goes to the background, and ends pro at its expiry. */
export function useAppLifecycle(): void {
  const { loadData, flushWrites, saveSnapshot } = useActions();
  useEntitlementExpiry();

  useEffect(() => {
    void loadData();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') void Promise.all([flushWrites(), saveSnapshot()]);
    });
    return () => subscription.remove();
  }, [loadData, flushWrites, saveSnapshot]);
}
