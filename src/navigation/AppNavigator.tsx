import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { DialogHost } from '@/components/DialogHost';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { GroupListSheet } from '@/screens/groups/GroupListSheet';
import { GroupSheet } from '@/screens/groups/GroupSheet';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { MemberSheet } from '@/screens/member/MemberSheet';
import { PasteSheet } from '@/screens/paste/PasteSheet';
import { AttendanceSheet } from '@/screens/result/AttendanceSheet';
import { ResultScreen } from '@/screens/result/ResultScreen';
import { TeamStyleSheet } from '@/screens/result/TeamStyleSheet';
import { RosterScreen } from '@/screens/roster/RosterScreen';
import { RosterNameSheet } from '@/screens/rosters/RosterNameSheet';
import { RostersScreen } from '@/screens/rosters/RostersScreen';
import { LanguageSheet } from '@/screens/settings/LanguageSheet';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SplitSettingsSheet } from '@/screens/split-settings/SplitSettingsSheet';
import { ManageTagsScreen } from '@/screens/tags/ManageTagsScreen';
import { SpreadTagsSheet } from '@/screens/tags/SpreadTagsSheet';
import { TagSheet } from '@/screens/tags/TagSheet';
import { UnlockSheet } from '@/screens/unlock/UnlockSheet';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

// The route fades its backdrop in and out, and `Sheet` slides its own panel.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: MOTION_DURATION_MS,
};

export function AppNavigator() {
  const { dark, colors } = useAppTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: 'EvenSides' }}
        screenLayout={({ children }) => <DialogHost>{children}</DialogHost>}
      >
        <Stack.Screen name="Rosters" component={RostersScreen} />
        <Stack.Screen name="Roster" component={RosterScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ManageTags" component={ManageTagsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="RosterNameSheet" component={RosterNameSheet} />
          <Stack.Screen name="MemberSheet" component={MemberSheet} />
          <Stack.Screen name="TagSheet" component={TagSheet} />
          <Stack.Screen name="PasteSheet" component={PasteSheet} />
          <Stack.Screen name="SplitSettingsSheet" component={SplitSettingsSheet} />
          <Stack.Screen name="GroupListSheet" component={GroupListSheet} />
          <Stack.Screen name="GroupSheet" component={GroupSheet} />
          <Stack.Screen name="SpreadTagsSheet" component={SpreadTagsSheet} />
          <Stack.Screen name="AttendanceSheet" component={AttendanceSheet} />
          <Stack.Screen name="TeamStyleSheet" component={TeamStyleSheet} />
          <Stack.Screen name="UnlockSheet" component={UnlockSheet} />
          <Stack.Screen name="LanguageSheet" component={LanguageSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
