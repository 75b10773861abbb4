import { useTranslation } from 'react-i18next';

import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useSelector } from '@/store/hooks';

export function useProStatusLabel(): string {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatters();
  const { purchasedPro, proUntil } = useSelector((state) => state.entitlement);
  const isProActive = useSelector((state) => state.isProActive);
  if (purchasedPro) return t('pro.purchased');
  return isProActive && proUntil ? t('pro.until', { time: formatTime(proUntil) }) : t('pro.unlock');
}
