import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Entrance } from './Entrance';
import { ModalHeading } from './ModalHeading';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

export type DialogContent = {
  title: string;
  message: string;
  /** The action to confirm, which is destructive unless `isSafe`. Without it, the dialog only informs. */
  confirmation?: { label: string; onConfirm: () => void; isSafe?: boolean };
};

export function Dialog({ title, message, confirmation, onClose }: DialogContent & { onClose: () => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function handleConfirm() {
    onClose();
    confirmation?.onConfirm();
  }

  return (
    <ModalLayer onDismiss={onClose} style={styles.layer}>
      <Entrance
        offsetY={SPACING.md}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <ScrollView
          contentContainerStyle={layout.tightStack}
          alwaysBounceVertical={false}
          style={styles.body}
        >
          <ModalHeading title={title} variant="teamTitle" />
          <Text color="onSurfaceVariant">{message}</Text>
        </ScrollView>
        <ButtonRow>
          <Button
            label={confirmation ? t('common.cancel') : t('common.ok')}
            onPress={onClose}
            style={layout.fill}
          />
          {confirmation && (
            <Button
              variant={confirmation.isSafe ? 'tonal' : 'danger'}
              label={confirmation.label}
              ignoresSecondTap
              onPress={handleConfirm}
              style={layout.fill}
            />
          )}
        </ButtonRow>
      </Entrance>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderWidth: 1,
  },
  body: { flexGrow: 0 },
});
