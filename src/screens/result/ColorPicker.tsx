import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BibIcon } from '@/components/BibIcon';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TEAM_COLORS } from '@/theme/colors';
import { layout } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

export function ColorPicker({
  colorIndex,
  onChange,
}: {
  colorIndex: number;
  onChange: (index: number) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('teamStyle.color')} style={layout.wrappingRow}>
      {TEAM_COLORS.map(({ name, hex }, index) => {
        const isSelected = index === colorIndex;
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`teamStyle.colors.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(index)}
            style={[
              styles.swatch,
              { backgroundColor: hex, borderColor: isSelected ? colors.onSurface : hex },
            ]}
          >
            {isSelected ? <Icon name="check" size={24} color="onTeamColor" /> : <BibIcon size={20} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '22%',
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
  },
});
