import { useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import type { HostView } from '@/services/types';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { Text } from './Text';

type Props = { title: string; variant: TextVariant; style?: StyleProp<ViewStyle> };

/** The title of a sheet or dialog. It takes the screen reader's focus once the entrance has made it visible. */
export function ModalHeading({ title, variant, style }: Props) {
  const { device } = useServices();
  const viewRef = useRef<HostView>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) device.setAccessibilityFocus(viewRef.current);
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return (
    <View ref={viewRef} accessible role="heading" style={style}>
      <Text variant={variant}>{title}</Text>
    </View>
  );
}
