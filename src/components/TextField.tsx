import { type ComponentProps, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

// `maxLength` cuts Japanese text while it is being composed, so length is validated instead.
type Props = Omit<ComponentProps<typeof TextInput>, 'maxLength' | 'onFocus' | 'onBlur'> & {
  label: string;
  errorMessage?: string | null;
};

export function TextField({ label, errorMessage = null, style, ...inputProps }: Props) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.surfaceVariant,
            borderColor: errorMessage === null ? validBorderColor : colors.error,
          },
          style,
        ]}
        {...inputProps}
      />
      {errorMessage !== null && (
        <View style={layout.row}>
          <Icon name="alert-circle" size={15} color="error" />
          <Text variant="caption" color="error" role="alert" style={layout.fill}>
            {errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // No `lineHeight`: on iOS it moves single-line text off centre. The border shows focus, not an outline.
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 4,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
  },
});
