import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CheckIndicator } from '@/components/CheckIndicator';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { updateMember } from '@/domain/roster/members';
import { pickRecords } from '@/domain/roster/records';
import type { Member } from '@/domain/roster/types';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { useSelector } from '@/store/hooks';
import { selectRoster } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { SkillDots } from './SkillDots';
import { useSheetNavigation } from './useSheetNavigation';

const MAX_VISIBLE_TAG_COUNT = 3;

export function AttendanceRow({ rosterId, member }: { rosterId: string; member: Member }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const openSheet = useSheetNavigation(rosterId);
  const { device } = useServices();
  const editRoster = useRosterEditor(rosterId);
  const rosterTags = useSelector((state) => selectRoster(state, rosterId).tags);
  const tags = pickRecords(rosterTags, member.tagIds);
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;

  function togglePresent() {
    device.playHaptic('selection');
    editRoster((roster) => updateMember(roster, member.id, { present: !member.present }));
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={t('roster.memberPresent', { name: member.name })}
        aria-checked={member.present}
        onPress={togglePresent}
        style={styles.checkbox}
      >
        <CheckIndicator isChecked={member.present} />
      </Touchable>
      <Touchable
        role="button"
        label={t('roster.editMember', { name: member.name })}
        accessibilityHint={formatList([
          t('skill.level', { level: member.skill }),
          ...tags.map((tag) => tag.label),
        ])}
        onPress={() => openSheet('MemberSheet', member.id)}
        style={styles.details}
      >
        <View style={styles.nameAndTags}>
          <Text
            variant={member.present ? 'section' : 'input'}
            color={member.present ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.name}
          >
            {member.name}
          </Text>
          {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
            <Badge key={tag.id} label={tag.label} />
          ))}
          {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
        </View>
        <SkillDots skill={member.skill} isMuted={!member.present} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row' },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: 14,
    paddingVertical: SPACING.sm,
  },
  nameAndTags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  name: { maxWidth: '100%', paddingRight: SPACING.xs },
});
