import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Keeps `children` above sheets, which on iOS are native modals outside the root view. */
export function WindowOverlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== 'ios') return children;
  // By default the overlay hides the rest of the app from VoiceOver.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}
