import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/theme/metrics';

/** Hides `children` from screen readers while a sheet or dialog of the same route covers them. */
export function ModalUnderlay({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // The view is never flattened, so a change of `isCovered` does not move its native children to a new parent.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
      {children}
    </View>
  );
}
