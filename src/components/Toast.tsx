import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { layout, SPACING } from '@/theme/metrics';

import { Callout, type Severity } from './Callout';
import { WindowOverlay } from './WindowOverlay';

type ToastProps = { severity: Severity; message: string };

const TOAST_CONFIG = {
  callout: ({ isVisible, props }: ToastConfigParams<ToastProps>) =>
    isVisible && (
      <View style={[layout.contentWidth, styles.toast]}>
        <Callout {...props} />
      </View>
    ),
};

export function showToast(severity: Severity, message: string): void {
  Toast.show({ props: { severity, message }, visibilityTime: severity === 'success' ? 2000 : 4000 });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <WindowOverlay>
      <Toast type="callout" config={TOAST_CONFIG} topOffset={insets.top + 6} />
    </WindowOverlay>
  );
}

// Touches pass through, so a toast never blocks the top bar beneath it.
const styles = StyleSheet.create({ toast: { paddingHorizontal: SPACING.sm, pointerEvents: 'none' } });
