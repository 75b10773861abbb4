import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { Sheet, SheetBody } from '@/components/Sheet';
import { LANGUAGE_PREFERENCES, type Settings } from '@/domain/settings';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useSelector } from '@/store/hooks';

export function LanguageSheet({ navigation }: RouteProps<'LanguageSheet'>) {
  const { t } = useTranslation();
  const selectedLanguage = useSelector((state) => state.settings.language);
  const { updateSettings } = useActions();

  function selectLanguage(language: Settings['language']) {
    updateSettings({ language });
    navigation.goBack();
  }

  return (
    <Sheet title={t('settings.language')}>
      <SheetBody>
        <Panel>
          {LANGUAGE_PREFERENCES.map((language) => (
            <ListRow
              key={language}
              role="radio"
              aria-checked={language === selectedLanguage}
              title={t(`settings.languages.${language}`)}
              titleColor={language === selectedLanguage ? 'primary' : 'onSurface'}
              trailing={language === selectedLanguage && <Icon name="check" color="primary" />}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </Panel>
      </SheetBody>
    </Sheet>
  );
}
