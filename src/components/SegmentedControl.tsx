import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getAccessibilityLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  getAccessibilityLabel = getLabel,
  onSelect,
  style,
}: Props<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderBottomColor: colors.primary };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.control,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={getAccessibilityLabel(value)}
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && selectedStyle]}
        >
          <Text variant="label" color={value === selectedValue ? 'primary' : 'onSurfaceVariant'} isCentered>
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1 },
  segment: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    paddingBottom: SPACING.xs - 2,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
