import { type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '@/theme/theme';

type Props = { onDismiss: () => void; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The backdrop of a sheet or dialog. A press on it, Android Back and VoiceOver's escape call `onDismiss`. */
export function ModalLayer({ onDismiss, style, children }: Props) {
  const { colors } = useAppTheme();
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  // Android calls the newest listener first, so subscribing once on mount gives Back to the top layer.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={[StyleSheet.absoluteFill, style]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      {children}
    </View>
  );
}
