import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A longer title is set smaller, so that it wraps to about two lines instead of being cut. */
const MAX_LARGE_TITLE_LENGTH = 18;

/** The bar does not scroll, so its text grows less than the content's, as in the system's own bars. */
export const TOP_BAR_MAX_FONT_SCALE = 1.3;

/** One row of the area above a screen's content. */
export function TopBar({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <View style={[layout.contentWidth, styles.content]}>{children}</View>
    </View>
  );
}

type TitleBarProps = { title: string; subtitle?: string; children?: ReactNode };

/** A top bar with Back and a title. `children` are its actions. */
export function TitleBar({ title, subtitle, children }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TopBar>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        color="onSurface"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
          role="heading"
          maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  subtitle: { marginTop: -3 },
});
