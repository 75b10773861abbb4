import { ClipboardPasteButton, isPasteButtonAvailable } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/theme/theme';

/** `onPaste` receives an empty string when the clipboard has no readable text. */
export function ClipboardButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { device } = useServices();

  // On iOS, only the system's own button reads the clipboard without a permission prompt.
  if (isPasteButtonAvailable) {
    return (
      <ClipboardPasteButton
        acceptedContentTypes={['plain-text']}
        cornerStyle="small"
        backgroundColor={colors.primaryContainer}
        foregroundColor={colors.primary}
        onPress={(data) => onPaste(data.type === 'text' ? data.text : '')}
        style={styles.systemButton}
      />
    );
  }

  function readClipboard() {
    device.readClipboardText().then(onPaste, () => onPaste(''));
  }

  return (
    <Button
      isLarge
      variant="tonal"
      icon="clipboard"
      label={t('paste.fromClipboard')}
      onPress={readClipboard}
    />
  );
}

// The system button is invisible without an explicit size.
const styles = StyleSheet.create({ systemButton: { width: '100%', height: 52 } });
