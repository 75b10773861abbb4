import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { getMemberNames } from '@/domain/roster/members';
import type { Roster } from '@/domain/roster/types';
import type { SplitWarning } from '@/domain/split/types';
import { useFormatters } from '@/i18n/useFormatters';

type Props = { kind: 'togetherUnmet' | 'apartUnmet'; roster: Roster; warnings: SplitWarning[] };

/** Participants see this screen, so names appear only on request, and only for the current `warnings`. */
export function GroupWarning({ kind, roster, warnings }: Props) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const [expandedWarnings, setExpandedWarnings] = useState<SplitWarning[] | null>(null);
  const isExpanded = expandedWarnings === warnings;
  // Undo brings back an earlier `warnings` array, which must be collapsed again.
  if (expandedWarnings !== null && !isExpanded) setExpandedWarnings(null);
  const unmetGroups = warnings.flatMap((warning) => (warning.kind === kind ? [warning.memberIds] : []));
  if (unmetGroups.length === 0) return null;

  const nameLines = isExpanded ? unmetGroups.map((ids) => formatList(getMemberNames(roster, ids))) : [];
  return (
    <Callout
      severity="warning"
      message={[t(`result.warning.${kind}`), ...nameLines].join('\n')}
      actions={[
        {
          label: isExpanded ? t('result.hideDetails') : t('result.showDetails'),
          onPress: () => setExpandedWarnings(isExpanded ? null : warnings),
        },
      ]}
    />
  );
}
