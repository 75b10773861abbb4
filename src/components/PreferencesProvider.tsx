import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createI18n, resolveLanguage } from '@/i18n/createI18n';
import { useServices } from '@/services/ServicesContext';
import { useSelector } from '@/store/hooks';
import { DARK_THEME, LIGHT_THEME } from '@/theme/theme';

/** Provides the theme and language from Settings, each of which follows the system by default. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const themePreference = useSelector((state) => state.settings.theme);
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  const languagePreference = useSelector((state) => state.settings.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(languagePreference, deviceLanguageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => device.setColorScheme(themePreference), [device, themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <NavigationBar style="auto" />
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
