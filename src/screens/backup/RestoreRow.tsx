import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RosterSummaryRow } from '@/components/RosterSummaryRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { RESTORE_CHOICES, type RestoreChoice, type RestoreItem } from '@/domain/roster/restorePlan';
import { useSelector } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

type Props = { item: RestoreItem; onChange: (choice: RestoreChoice) => void };

export function RestoreRow({ item: { roster, choice }, onChange }: Props) {
  const { t } = useTranslation();
  const existingRoster = useSelector((state) => state.rosters.find(({ id }) => id === roster.id));
  if (choice === null) {
    return <RosterSummaryRow roster={roster} trailing={<Badge label={t('backup.willAdd')} isAccented />} />;
  }

  const status = existingRoster
    ? t('backup.exists', { name: existingRoster.name })
    : t('backup.existsUnreadable');
  return (
    <>
      <RosterSummaryRow roster={roster} />
      <View style={styles.choices}>
        <SegmentedControl
          label={roster.name}
          values={RESTORE_CHOICES}
          selectedValue={choice}
          getLabel={(value) => t(`backup.choices.${value}`)}
          onSelect={onChange}
        />
        <Text variant="caption" color={choice === 'replace' ? 'warning' : 'onSurfaceVariant'}>
          {choice === 'replace' ? t('backup.replaceWarning') : status}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: 6, paddingHorizontal: 14, paddingBottom: SPACING.md } });
