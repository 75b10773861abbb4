import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { ModalUnderlay } from '@/components/ModalUnderlay';
import { NameSheet } from '@/components/NameSheet';
import { PanelRow } from '@/components/Panel';
import { Sheet, SHEET_SCROLL_PROPS } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { PasteRow } from '@/domain/paste/pasteRows';
import { applyPaste, getUnlistedNames, summarizePaste } from '@/domain/paste/pasteSummary';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useRoster } from '@/store/hooks';
import { layout } from '@/theme/metrics';

import { AttendanceOption } from './AttendanceOption';
import { PasteField } from './PasteField';
import { PreviewRow } from './PreviewRow';
import { usePastePreview } from './usePastePreview';

export function PasteSheet({ navigation, route }: RouteProps<'PasteSheet'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const { formatCaption } = useFormatters();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const { createIdentity } = useActions();
  const { text, setText, rows, editRow } = usePastePreview(roster.members);
  const [takesAttendance, setTakesAttendance] = useState(false);
  const [correctedRow, setCorrectedRow] = useState<PasteRow | null>(null);

  const summary = summarizePaste(rows);
  const newCount = summary.newNames.length;
  const listedMemberCount = summary.listedMemberIds.size;
  const countLabels: string[] = [t('paste.newCount', { count: newCount })];
  if (listedMemberCount > 0) countLabels.push(t('paste.memberCount', { count: listedMemberCount }));

  function getSubmitLabel(): string {
    if (!takesAttendance) return t('paste.add', { count: newCount });
    return newCount > 0 ? t('paste.addAndTakeAttendance', { count: newCount }) : t('paste.takeAttendance');
  }

  function submitPaste() {
    if (editRoster((current) => applyPaste(current, summary, takesAttendance, createIdentity)))
      navigation.goBack();
  }

  const listHeader = (
    <View style={rows.length > 0 ? layout.listHeader : layout.stack}>
      <PasteField text={text} onChange={setText} />
      {rows.length > 0 && roster.members.length > 0 && (
        <AttendanceOption
          isOn={takesAttendance}
          onChange={setTakesAttendance}
          hasSelection={newCount + listedMemberCount > 0}
          unlistedNames={getUnlistedNames(roster, summary)}
        />
      )}
      {rows.length > 0 && (
        <Text variant="captionStrong" color="onSurfaceVariant">
          {formatCaption(countLabels)}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <ModalUnderlay isCovered={correctedRow !== null}>
        <Sheet
          title={t('paste.title')}
          hasUnsavedChanges={text.trim() !== ''}
          footer={
            <Button
              variant="primary"
              label={getSubmitLabel()}
              isDisabled={newCount === 0 && !(takesAttendance && listedMemberCount > 0)}
              onPress={submitPaste}
            />
          }
        >
          <FlatList
            {...SHEET_SCROLL_PROPS}
            data={rows}
            initialNumToRender={16}
            windowSize={5}
            ListHeaderComponent={listHeader}
            renderItem={({ item: row, index }) => (
              <PanelRow isFirst={index === 0}>
                <PreviewRow
                  row={row}
                  takesAttendance={takesAttendance}
                  onEdit={(edit) => editRow(row.id, edit)}
                  onCorrect={() => setCorrectedRow(row)}
                />
              </PanelRow>
            )}
          />
        </Sheet>
      </ModalUnderlay>
      {correctedRow && (
        <NameSheet
          title={t('paste.correctTitle')}
          label={t('member.name')}
          initialName={correctedRow.name}
          maxLength={MAX_NAME_LENGTH}
          otherNames={rows
            .filter((row) => row.isSelected && row.id !== correctedRow.id)
            .map((row) => row.name)}
          onClose={() => setCorrectedRow(null)}
          onSave={(correctedName) => {
            editRow(correctedRow.id, { isSelected: true, correctedName });
            setCorrectedRow(null);
          }}
        />
      )}
    </>
  );
}
