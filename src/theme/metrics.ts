import { StyleSheet } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };

export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 220;
export const DISABLED_OPACITY = 0.4;

/** Layout styles that several screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  contentWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  page: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.sm },
  listHeader: { gap: SPACING.md, marginBottom: SPACING.md },
});
