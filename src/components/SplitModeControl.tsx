import { useTranslation } from 'react-i18next';

import { SPLIT_MODES, type SplitMode } from '@/domain/roster/types';

import { SegmentedControl } from './SegmentedControl';

type Props = { splitMode: SplitMode; onChange: (splitMode: SplitMode) => void };

export function SplitModeControl({ splitMode, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('splitMode.label')}
      values={SPLIT_MODES}
      selectedValue={splitMode}
      getLabel={(mode) => t(`splitMode.${mode}`)}
      onSelect={onChange}
    />
  );
}
