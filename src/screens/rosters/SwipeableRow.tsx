import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorRole } from '@/theme/colors';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

export type SwipeAction = {
  name: string;
  label: string;
  icon: IconName;
  background: ColorRole;
  color: ColorRole;
  onPress: () => void;
};

type ActionButtonsProps = {
  actions: SwipeAction[];
  /** From 0, closed, to 1, open. */
  progress: SharedValue<number>;
  isOpen: boolean;
  onPress: (action: SwipeAction) => void;
};

function ActionButtons({ actions, progress, isOpen, onPress }: ActionButtonsProps) {
  const { colors } = useAppTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (1 - progress.get())}%` }],
  }));
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.actions, slideStyle]}>
      {actions.map((action) => (
        <Touchable
          key={action.name}
          role="button"
          label={action.label}
          onPress={() => onPress(action)}
          style={[styles.action, { backgroundColor: colors[action.background] }]}
        >
          <Icon name={action.icon} size={18} color={action.color} />
          <Text variant="badge" color={action.color}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </Animated.View>
  );
}

type Props = {
  label: string;
  hint: string;
  actions: SwipeAction[];
  onPress: () => void;
  children: ReactNode;
};

/**
 * A swipe or long press slides `actions` over `children`, which stay in place so that the row's name remains
 * readable. Screen readers get the same actions as accessibility actions.
 */
export function SwipeableRow({ label, hint, actions, onPress, children }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    // A tap on an open row only closes it, which `Swipeable` does itself.
    if (!isOpen) onPress();
  }

  function handleActionPress(action: SwipeAction) {
    swipeableRef.current?.close();
    action.onPress();
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={(progress) => (
          <ActionButtons actions={actions} progress={progress} isOpen={isOpen} onPress={handleActionPress} />
        )}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableWillOpen={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
        containerStyle={StyleSheet.absoluteFill}
        childrenContainerStyle={layout.fill}
      >
        <Touchable
          role="button"
          label={label}
          accessibilityHint={hint}
          accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
          onPress={handlePress}
          onLongPress={() => swipeableRef.current?.openRight()}
          style={layout.fill}
        />
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
