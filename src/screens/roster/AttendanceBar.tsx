import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, BUTTON_INSET } from '@/components/Button';
import { Text } from '@/components/Text';
import { getPresentMembers, setAttendance } from '@/domain/roster/members';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useServices } from '@/services/ServicesContext';
import { useRoster } from '@/store/hooks';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

export function AttendanceBar({ rosterId }: { rosterId: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { device } = useServices();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const presentCount = getPresentMembers(roster).length;
  const memberCount = roster.members.length;

  function setAllPresent(isPresent: boolean) {
    device.playHaptic('selection');
    editRoster((current) => setAttendance(current, () => isPresent));
  }

  return (
    <View>
      <View style={[layout.contentWidth, styles.bar]}>
        <Text variant="rowTitle" isNumeric style={styles.counter}>
          {t('roster.present')}
          <Text variant="rowTitle" color="primary" isNumeric>
            {presentCount}
          </Text>
          {` / ${memberCount}`}
        </Text>
        <View style={styles.buttons}>
          <Button variant="text" label={t('roster.allPresent')} onPress={() => setAllPresent(true)} />
          <Button variant="mutedText" label={t('roster.clearAll')} onPress={() => setAllPresent(false)} />
        </View>
      </View>
      <View style={[styles.progressTrack, { backgroundColor: colors.outlineVariant }]}>
        <View style={{ width: `${(100 * presentCount) / memberCount}%`, backgroundColor: colors.primary }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg - BUTTON_INSET,
    paddingVertical: 2,
  },
  counter: { paddingLeft: BUTTON_INSET, paddingVertical: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  progressTrack: { height: 3, flexDirection: 'row' },
});
