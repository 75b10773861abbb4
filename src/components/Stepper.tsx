import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { value: number; min: number; max: number; caption: string; onChange: (value: number) => void };

export function Stepper({ value, min, max, caption, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(caption);
  const buttonStyle = [
    styles.button,
    { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
  ];
  return (
    <View style={layout.row}>
      <IconButton
        icon="minus"
        label={t('common.decrease')}
        color="onSurface"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={buttonStyle}
      />
      <View accessible style={layout.fill}>
        <Text variant="numeral" isCentered isNumeric>
          {value}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {caption}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={t('common.increase')}
        color="onSurface"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { width: 64, height: 56, borderWidth: 1 } });
