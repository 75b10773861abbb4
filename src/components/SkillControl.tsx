import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SKILL_LEVELS } from '@/domain/roster/types';

import { SegmentedControl } from './SegmentedControl';

type Props = {
  label: string;
  skill: number;
  onChange: (skill: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function SkillControl({ label, skill, onChange, style }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={label}
      values={SKILL_LEVELS}
      selectedValue={skill}
      getLabel={String}
      getAccessibilityLabel={(level) => t('skill.option', { label, level })}
      onSelect={onChange}
      style={style}
    />
  );
}
