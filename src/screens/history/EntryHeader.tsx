import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PanelRow } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { DisplayTeam } from '@/domain/teams/displayTeams';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

type Props = {
  confirmedAt: string;
  teams: DisplayTeam[];
  isSharingImage: boolean;
  onShareText: () => void;
  onShareImage: () => void;
  onDelete: () => void;
};

export function EntryHeader({
  confirmedAt,
  teams,
  isSharingImage,
  onShareText,
  onShareImage,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const { formatSplitSize } = useFormatters();
  const { formatDayAndTime } = useDateFormatters();
  const { colors } = useAppTheme();
  return (
    <PanelRow isFirst>
      <View style={[styles.header, { backgroundColor: colors.appBar }]}>
        <View style={styles.texts}>
          <Text variant="rowTitle" role="heading">
            {upperFirst(formatDayAndTime(confirmedAt))}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatSplitSize(teams)}
          </Text>
        </View>
        <IconButton icon="message-square" size={18} label={t('share.text')} onPress={onShareText} />
        <IconButton
          icon="image"
          size={18}
          label={t('share.image')}
          isBusy={isSharingImage}
          onPress={onShareImage}
        />
        <IconButton icon="trash-2" size={18} label={t('history.delete')} onPress={onDelete} />
      </View>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  texts: { flex: 1, paddingVertical: SPACING.sm },
});
