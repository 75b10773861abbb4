import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { TopBar } from './TopBar';

/** A longer title is set smaller, so that it wraps to about two lines instead of being cut. */
const MAX_LARGE_TITLE_LENGTH = 18;

/** The bar does not scroll, so its text grows less than the content's, as in the system's own bars. */
const MAX_FONT_SCALE = 1.3;

type Props = { title: string; subtitle?: string; children?: ReactNode };

/** A top bar with Back and a title. `children` are its actions. */
export function TitleBar({ title, subtitle, children }: Props) {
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  titles: { flex: 1, paddingLeft: SPACING.xs },
  subtitle: { marginTop: -3 },
});
