import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, BUTTON_INSET } from '@/components/Button';
import { CheckIndicator } from '@/components/CheckIndicator';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getNameKey } from '@/domain/names/normalizeName';
import { type PasteRow, type PasteRowEdit, requiresCorrection } from '@/domain/paste/pasteRows';
import { SPACING } from '@/theme/metrics';

type Props = {
  row: PasteRow;
  takesAttendance: boolean;
  onEdit: (edit: PasteRowEdit) => void;
  onCorrect: () => void;
};

export function PreviewRow({ row, takesAttendance, onEdit, onCorrect }: Props) {
  const { t } = useTranslation();
  const { name, member, skipReason, isSelected } = row;
  const isMatchedWithoutNote = member !== null && getNameKey(member.name) !== getNameKey(name);
  // Selecting an existing member has an effect only on attendance.
  const isSelectable = member === null || takesAttendance || requiresCorrection(row);
  const isAdded = isSelected && member === null;

  function getStatusLabel(): string | undefined {
    if (skipReason) return t(`paste.reason.${skipReason}`);
    if (isMatchedWithoutNote) return t('paste.matchesMember', { name: member.name });
    return member ? t('paste.alreadyMember') : undefined;
  }

  const statusLabel = getStatusLabel();
  const texts = (
    <View style={styles.texts}>
      <Text
        variant={isAdded ? 'rowTitle' : 'body'}
        color={isAdded ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={skipReason === 'tooLong' ? 3 : undefined}
        style={styles.text}
      >
        {name}
      </Text>
      {statusLabel !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {statusLabel}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        {isSelectable ? (
          <Touchable
            role="checkbox"
            label={name}
            accessibilityHint={statusLabel}
            aria-checked={isSelected}
            onPress={requiresCorrection(row) ? onCorrect : () => onEdit({ isSelected: !isSelected })}
            style={styles.content}
          >
            <CheckIndicator isChecked={isSelected} />
            {texts}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            <Icon name="user-check" size={24} color="outline" />
            {texts}
          </View>
        )}
        <IconButton icon="edit-2" size={16} label={t('paste.correctLabel', { name })} onPress={onCorrect} />
      </View>
      {isMatchedWithoutNote && (
        <Button
          variant="text"
          label={t('paste.someoneElse')}
          accessibilityLabel={t('paste.someoneElseLabel', { name })}
          onPress={() => onEdit({ isSelected: true, correctedName: name })}
          style={styles.someoneElse}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
  someoneElse: { alignSelf: 'flex-start', marginLeft: 50 - BUTTON_INSET, marginTop: -SPACING.sm },
});
