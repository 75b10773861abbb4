import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ExpiredRulesNotice } from '@/components/ExpiredRulesNotice';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { getProFeatureRowProps, PRO_FEATURES } from '@/components/proFeatures';
import { Text } from '@/components/Text';
import type { Roster } from '@/domain/roster/types';
import { hasProRules } from '@/domain/teams/splitCriteria';
import { useProStatusLabel } from '@/hooks/useProStatusLabel';
import { useAppNavigation } from '@/navigation/routes';
import { useSelector } from '@/store/hooks';
import { layout, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { ProRules } from './ProRules';

export function ProSection({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isProActive = useSelector((state) => state.isProActive);
  const proStatusLabel = useProStatusLabel();
  const openUnlockSheet = () => navigation.navigate('UnlockSheet');

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="section" role="heading">
          {t('pro.title')}
        </Text>
        {isProActive ? (
          <Badge label={proStatusLabel} isAccented />
        ) : (
          <Button
            variant="text"
            label={t('pro.unlockFree')}
            onPress={openUnlockSheet}
            style={styles.unlockButton}
          />
        )}
      </View>
      {isProActive ? (
        <ProRules roster={roster} />
      ) : (
        <View style={layout.stack}>
          {hasProRules(roster) && <ExpiredRulesNotice />}
          <Panel>
            {PRO_FEATURES.map((feature) => (
              <ListRow
                key={feature}
                {...getProFeatureRowProps(t, feature)}
                accessibilityHint={t('pro.locked')}
                trailing={<Icon name="lock" size={17} />}
                onPress={openUnlockSheet}
              />
            ))}
          </Panel>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  unlockButton: { flexShrink: 1, paddingRight: 0 },
});
