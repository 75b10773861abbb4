import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';

/** Opens the roster's sheets. Android would keep the search field focused under a sheet, so it is blurred first. */
export function useSheetNavigation(rosterId: string) {
  const navigation = useAppNavigation();
  return (sheetName: 'MemberSheet' | 'PasteSheet' | 'SplitSettingsSheet', memberId?: string) => {
    Keyboard.dismiss();
    if (sheetName === 'MemberSheet') navigation.navigate(sheetName, { rosterId, memberId });
    else navigation.navigate(sheetName, { rosterId });
  };
}
