import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { TextField } from '@/components/TextField';
import { MAX_PASTE_LENGTH } from '@/domain/limits';
import { isPasteTooLong } from '@/domain/paste/pasteRows';

import { ClipboardButton } from './ClipboardButton';

export function PasteField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useTranslation();
  const [clipboardError, setClipboardError] = useState<string | null>(null);
  const tooLongMessage = t('paste.tooLong', { limit: MAX_PASTE_LENGTH });

  function changeText(newText: string) {
    setClipboardError(null);
    onChange(newText);
  }

  function pasteText(clipboardText: string) {
    Keyboard.dismiss();
    if (clipboardText.trim() === '') setClipboardError(t('paste.clipboardEmpty'));
    else if (isPasteTooLong(clipboardText)) setClipboardError(tooLongMessage);
    else changeText(clipboardText);
  }

  return (
    <>
      <TextField
        multiline
        label={t('paste.fieldLabel')}
        placeholder={t('paste.placeholder')}
        value={text}
        onChangeText={changeText}
        autoCapitalize="words"
        errorMessage={isPasteTooLong(text) ? tooLongMessage : clipboardError}
        style={styles.input}
      />
      {text.trim() === '' && <ClipboardButton onPaste={pasteText} />}
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 128, verticalAlign: 'top' } });
