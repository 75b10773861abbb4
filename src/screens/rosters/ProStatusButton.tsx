import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { useProStatusLabel } from '@/hooks/useProStatusLabel';
import { useAppNavigation } from '@/navigation/routes';
import { useSelector } from '@/store/hooks';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

export function ProStatusButton() {
  const navigation = useAppNavigation();
  const label = useProStatusLabel();
  const isProActive = useSelector((state) => state.isProActive);
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => navigation.navigate('UnlockSheet')}
      style={styles.button}
    >
      <Badge label={label} isAccented={isProActive} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
