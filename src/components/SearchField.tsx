import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

type Props = { query: string; onChange: (query: string) => void; autoFocus?: boolean };

export function SearchField({ query, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('search.label')}
      placeholder={t('search.label')}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      returnKeyType="search"
    />
  );
}
