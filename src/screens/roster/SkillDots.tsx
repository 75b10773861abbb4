import { StyleSheet, View } from 'react-native';

import { SKILL_LEVELS } from '@/domain/roster/types';
import { useAppTheme } from '@/theme/theme';

export function SkillDots({ skill, isMuted }: { skill: number; isMuted: boolean }) {
  const { colors } = useAppTheme();
  const filledStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View style={[styles.dots, isMuted && styles.muted]}>
      {SKILL_LEVELS.map((level) => (
        <View
          key={level}
          style={[styles.dot, level <= skill ? filledStyle : { borderColor: colors.outline }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 4 },
  dot: { width: 9, height: 9, borderRadius: 5, borderWidth: 1 },
  muted: { opacity: 0.5 },
});
