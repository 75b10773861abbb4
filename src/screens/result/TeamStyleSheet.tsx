import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { SaveButtons } from '@/components/SaveButtons';
import { Sheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useNameInput } from '@/components/useNameInput';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { getTeamStyle, setTeamStyle } from '@/domain/teams/teamStyles';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useRoster, useSelector } from '@/store/hooks';
import { selectCurrentRevision } from '@/store/selectors';

import { ColorPicker } from './ColorPicker';

export function TeamStyleSheet({ navigation, route }: RouteProps<'TeamStyleSheet'>) {
  const { rosterId, teamIndex } = route.params;
  const { t } = useTranslation();
  const { formatTeamName } = useFormatters();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const { teams } = useSelector(selectCurrentRevision);

  const savedStyle = getTeamStyle(roster, teamIndex);
  const otherNames = [...teams.keys()]
    .filter((index) => index !== teamIndex)
    .map((index) => formatTeamName({ name: getTeamStyle(roster, index).name, teamIndex: index }));
  const nameInput = useNameInput(savedStyle.name ?? '', {
    maxLength: MAX_NAME_LENGTH,
    otherNames,
    isOptional: true,
  });
  const [colorIndex, setColorIndex] = useState(savedStyle.colorIndex);

  function saveStyle() {
    const name = nameInput.submitName();
    if (name === null) return;
    const style = { name: name === '' ? null : name, colorIndex };
    if (editRoster((current) => setTeamStyle(current, teamIndex, style))) navigation.goBack();
  }

  return (
    <Sheet
      title={t('teamStyle.title')}
      hasUnsavedChanges={nameInput.hasChanged || colorIndex !== savedStyle.colorIndex}
      footer={<SaveButtons onSave={saveStyle} />}
    >
      <SheetBody>
        <Field label={t('teamStyle.name')}>
          <TextField
            label={t('teamStyle.name')}
            placeholder={formatTeamName({ name: null, teamIndex })}
            onSubmitEditing={saveStyle}
            {...nameInput.fieldProps}
          />
        </Field>
        <Field label={t('teamStyle.color')}>
          <ColorPicker colorIndex={colorIndex} onChange={setColorIndex} />
        </Field>
        <Text variant="caption" color="onSurfaceVariant">
          {t('teamStyle.hint')}
        </Text>
      </SheetBody>
    </Sheet>
  );
}
