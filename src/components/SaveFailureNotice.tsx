import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, useSelector } from '@/store/hooks';
import { layout, SPACING } from '@/theme/metrics';

import { Callout } from './Callout';
import { useBusyAction } from './useBusyAction';

export function SaveFailureNotice() {
  const { t } = useTranslation();
  const hasFailedSave = useSelector((state) => state.hasFailedSave);
  const [isRetrying, retryWrites] = useBusyAction(useActions().flushWrites);
  if (!hasFailedSave) return null;
  return (
    <View style={[layout.page, styles.notice]}>
      <Callout
        severity="error"
        message={t('storage.saveFailed')}
        actions={[{ label: t('common.retry'), onPress: retryWrites, isBusy: isRetrying }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.xs } });
