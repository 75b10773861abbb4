import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/navigation/routes';
import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { useDialog } from './DialogHost';
import { Entrance } from './Entrance';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { ModalHeading } from './ModalHeading';
import { ModalLayer } from './ModalLayer';

const SLIDE_DISTANCE = 240;

type Props = {
  title: string;
  /** A `SheetBody`, or a list with `SHEET_SCROLL_PROPS`. */
  children: ReactNode;
  footer?: ReactNode;
  /** Asks before the sheet is dismissed. */
  hasUnsavedChanges?: boolean;
  /** Keeps one height while the content grows and shrinks. */
  isFullHeight?: boolean;
  /** Defaults to leaving the sheet's route. */
  onClose?: () => void;
};

export function Sheet({ title, children, footer, hasUnsavedChanges, isFullHeight, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const closeSheet = onClose ?? (() => navigation.goBack());

  function confirmDiscard() {
    showDialog({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmation: { label: t('common.discard'), onConfirm: closeSheet },
    });
  }

  const dismissSheet = hasUnsavedChanges ? confirmDiscard : closeSheet;
  return (
    <ModalLayer onDismiss={dismissSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the footer's inset slides behind it.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <Entrance
          offsetY={SLIDE_DISTANCE}
          style={[
            layout.contentWidth,
            isFullHeight ? layout.fill : layout.shrink,
            { backgroundColor: colors.surface },
          ]}
        >
          <View
            style={[styles.header, { backgroundColor: colors.appBar, borderColor: colors.outlineVariant }]}
          >
            <ModalHeading title={title} variant="section" style={layout.fill} />
            <IconButton icon="x" label={t('common.close')} onPress={dismissSheet} />
          </View>
          {children}
          <Footer>{footer}</Footer>
        </Entrance>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

export const SHEET_SCROLL_PROPS = {
  contentContainerStyle: layout.page,
  // Without this, the first tap on a control only hides the keyboard.
  keyboardShouldPersistTaps: 'handled',
  alwaysBounceVertical: false,
} satisfies ScrollViewProps;

export function SheetBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...SHEET_SCROLL_PROPS}>
      <View style={layout.stack}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
