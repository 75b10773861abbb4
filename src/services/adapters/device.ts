import { noop } from 'es-toolkit';
import { getStringAsync } from 'expo-clipboard';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { Device, HapticEffect } from '@/services/types';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

// Haptics and the wake lock are best effort: a user cannot act on their failure, so rejections are ignored.
export const device: Device = {
  playHaptic(effect) {
    HAPTIC_PLAYERS[effect]().catch(noop);
  },
  acquireWakeLock() {
    activateKeepAwakeAsync().catch(noop);
    return () => {
      deactivateKeepAwake().catch(noop);
    };
  },
  setAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  readClipboardText: () => getStringAsync(),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
};
