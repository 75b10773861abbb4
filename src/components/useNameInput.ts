import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeName } from '@/domain/names/normalizeName';
import { type NameRules, validateName } from '@/domain/names/validateName';

/** The state of a name field. The typed text is never rewritten, which keeps Japanese composition intact. */
export function useNameInput(initialName: string, rules: NameRules) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateName(text, rules);
  const isErrorVisible = error !== null && (error !== 'empty' || hasSubmitted);

  /** Returns the name to save, or null while the field shows an error. */
  function submitName(): string | null {
    setHasSubmitted(true);
    return error ? null : normalizeName(text);
  }

  function clearName(): void {
    setText('');
    setHasSubmitted(false);
  }

  return {
    fieldProps: {
      value: text,
      onChangeText: setText,
      errorMessage: isErrorVisible ? t(`nameError.${error}`, { maxLength: rules.maxLength }) : null,
      autoCapitalize: 'words',
      returnKeyType: 'done',
      // The keyboard stays open after a refused name.
      submitBehavior: 'submit',
    } as const,
    hasChanged: normalizeName(text) !== initialName,
    submitName,
    clearName,
  };
}
