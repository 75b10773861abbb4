import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SplitModeControl } from '@/components/SplitModeControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { THEME_PREFERENCES } from '@/domain/settings';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useSelector } from '@/store/hooks';
import { layout, SPACING } from '@/theme/metrics';

import { DeleteAllRow } from './DeleteAllRow';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const { t } = useTranslation();
  const settings = useSelector((state) => state.settings);
  const { updateSettings } = useActions();
  const languageName = t(`settings.languages.${settings.language}`);

  return (
    <Screen header={<TitleBar title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={layout.page}>
        <Section title={t('settings.splitting')}>
          <SwitchRow
            title={t('settings.showSkill')}
            caption={t('settings.showSkillCaption')}
            isOn={settings.showSkillOnResult}
            onChange={(showSkillOnResult) => updateSettings({ showSkillOnResult })}
          />
          <View style={[layout.tightStack, styles.controlRow]}>
            <View>
              <Text variant="rowTitle">{t('settings.defaultSplitMode')}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {t('settings.defaultSplitModeCaption')}
              </Text>
            </View>
            <SplitModeControl
              splitMode={settings.defaultSplitMode}
              onChange={(defaultSplitMode) => updateSettings({ defaultSplitMode })}
            />
          </View>
          <ListRow title={t('settings.manageTags')} onPress={() => navigation.navigate('ManageTags')} />
        </Section>

        <Section title={t('settings.display')}>
          <View style={[layout.wrappingRow, styles.controlRow]}>
            <Text variant="rowTitle" style={styles.themeLabel}>
              {t('settings.theme')}
            </Text>
            <SegmentedControl
              label={t('settings.theme')}
              values={THEME_PREFERENCES}
              selectedValue={settings.theme}
              getLabel={(theme) => t(`settings.themes.${theme}`)}
              onSelect={(theme) => updateSettings({ theme })}
              style={styles.themeControl}
            />
          </View>
          <ListRow
            title={t('settings.language')}
            accessibilityHint={languageName}
            trailing={
              <View style={[layout.row, styles.languageValue]}>
                <Text color="onSurfaceVariant" style={layout.shrink}>
                  {languageName}
                </Text>
                <Icon name="chevron-right" size={18} />
              </View>
            }
            onPress={() => navigation.navigate('LanguageSheet')}
          />
        </Section>

        <Section title={t('settings.data')}>
          <ListRow title={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
          <DeleteAllRow />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controlRow: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  themeLabel: { flexGrow: 3 },
  themeControl: { flexGrow: 1, flexBasis: 230 },
  languageValue: { maxWidth: '60%' },
});
