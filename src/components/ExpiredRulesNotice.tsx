import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/routes';

import { Callout } from './Callout';

export function ExpiredRulesNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Callout
      severity="warning"
      message={t('pro.rulesIgnored')}
      actions={[{ label: t('pro.unlock'), onPress: () => navigation.navigate('UnlockSheet') }]}
    />
  );
}
