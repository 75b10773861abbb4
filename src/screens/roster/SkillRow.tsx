import { StyleSheet, View } from 'react-native';

import { SkillControl } from '@/components/SkillControl';
import { Text } from '@/components/Text';
import type { Member } from '@/domain/roster/types';
import { SPACING } from '@/theme/metrics';

/** A longer name would take more than two lines beside the control. */
const MAX_INLINE_NAME_LENGTH = 22;

export function SkillRow({ member, onChange }: { member: Member; onChange: (skill: number) => void }) {
  return (
    <View style={styles.row}>
      <Text
        variant="rowTitle"
        style={[styles.name, member.name.length > MAX_INLINE_NAME_LENGTH && styles.longName]}
      >
        {member.name}
      </Text>
      <SkillControl label={member.name} skill={member.skill} onChange={onChange} style={styles.control} />
    </View>
  );
}

// The name takes the spare width. When both do not fit, the control wraps below it and fills its own line.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, padding: 6 },
  name: { flexGrow: 1000, flexBasis: 96, paddingLeft: SPACING.sm },
  longName: { flexBasis: '100%' },
  control: { flexGrow: 1, flexBasis: 222 },
});
