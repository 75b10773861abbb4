import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

type Props = { saveLabel?: string; isSaveDisabled?: boolean; onSave: () => void; onDelete?: () => void };

/** The footer of a sheet that edits one record. */
export function SaveButtons({ saveLabel, isSaveDisabled, onSave, onDelete }: Props) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t('common.delete')}
          onPress={onDelete}
          style={styles.delete}
        />
      )}
      <Button
        variant="primary"
        label={saveLabel ?? t('common.save')}
        isDisabled={isSaveDisabled}
        onPress={onSave}
        style={layout.fill}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ delete: { paddingHorizontal: SPACING.xl } });
