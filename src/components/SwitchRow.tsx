import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_ON_OFFSET = 18;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_ON_OFFSET : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
}

type Props = {
  title: string;
  caption?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, borderRadius: 14, padding: 3 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
