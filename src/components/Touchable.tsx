import type { ComponentProps, ReactNode } from 'react';
import type { GestureResponderEvent, Role } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { recordTap } from './doubleTap';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'onPress'> & {
  role: Role;
  label: string;
  onPress: () => void;
  /** For an action with lasting effects whose control can appear under the finger between two taps. */
  ignoresSecondTap?: boolean;
  children?: ReactNode;
};

/** The base of every control. It shows the pressed state, and requires a role and a label. */
export function Touchable({ label, children, onPress, ignoresSecondTap = false, ...props }: Props) {
  function handlePress({ nativeEvent }: GestureResponderEvent) {
    const isSecondTap = recordTap(nativeEvent);
    if (!(isSecondTap && ignoresSecondTap)) onPress();
  }

  return (
    <TouchableRipple aria-label={label} onPress={handlePress} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
