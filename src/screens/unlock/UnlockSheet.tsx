import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { getProFeatureRowProps, PRO_FEATURES } from '@/components/proFeatures';
import { Sheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useBusyAction } from '@/components/useBusyAction';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useSelector } from '@/store/hooks';
import type { AdOutcome, PurchaseOutcome } from '@/store/unlockActions';

const OUTCOME_SEVERITIES = {
  closedEarly: 'warning',
  unavailable: 'error',
  restored: 'success',
  nothingPurchased: 'info',
  restoreFailed: 'error',
} as const;

export function UnlockSheet({ navigation }: RouteProps<'UnlockSheet'>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatters();
  const { watchAd, restorePurchase } = useActions();
  const isProActive = useSelector((state) => state.isProActive);
  const { purchasedPro, proUntil } = useSelector((state) => state.entitlement);
  const [outcome, setOutcome] = useState<AdOutcome | PurchaseOutcome | null>(null);

  const [isLoadingAd, startAd] = useBusyAction(async () => {
    setOutcome(null);
    setOutcome(await watchAd(() => !navigation.isFocused()));
  });
  const [isRestoring, startRestore] = useBusyAction(async () => {
    setOutcome(null);
    setOutcome(await restorePurchase());
  });

  function getMessage(): string {
    if (purchasedPro) return t('unlock.activePurchased');
    if (isProActive && proUntil) return t('unlock.activeUntil', { dayAndTime: formatDayAndTime(proUntil) });
    return t('unlock.message');
  }

  const message = getMessage();
  useAnnouncement(isProActive ? message : null);

  const footer = (
    <>
      {outcome !== null && outcome !== 'rewarded' && outcome !== 'cancelled' && (
        <Callout severity={OUTCOME_SEVERITIES[outcome]} message={t(`unlock.outcome.${outcome}`)} />
      )}
      {isProActive ? (
        <Button variant="primary" label={t('unlock.continue')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          variant="primary"
          icon="play"
          label={isLoadingAd ? t('unlock.loadingAd') : t('unlock.watchAd')}
          isBusy={isLoadingAd}
          onPress={startAd}
        />
      )}
      {!purchasedPro && <Button label={t('unlock.restore')} isBusy={isRestoring} onPress={startRestore} />}
    </>
  );

  return (
    <Sheet title={isProActive ? t('pro.title') : t('pro.unlock')} footer={footer}>
      <SheetBody>
        <View>
          <View accessible style={styles.headline}>
            <Text variant="headline">{isProActive ? t('unlock.activeHeadline') : t('unlock.headline')}</Text>
            <Text variant="headline" color="primary">
              {isProActive ? t('unlock.activeHeadlineAccent') : t('unlock.headlineAccent')}
            </Text>
          </View>
          <Text color="onSurfaceVariant">{message}</Text>
        </View>
        <Panel>
          {PRO_FEATURES.map((feature) => (
            <ListRow key={feature} {...getProFeatureRowProps(t, feature)} />
          ))}
        </Panel>
      </SheetBody>
    </Sheet>
  );
}

// The headline breaks between its two phrases before it breaks inside one.
const styles = StyleSheet.create({ headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 } });
