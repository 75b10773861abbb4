import type { NameRules } from '@/domain/names/validateName';

import { Field } from './Field';
import { SaveButtons } from './SaveButtons';
import { Sheet, SheetBody } from './Sheet';
import { TextField } from './TextField';
import { useNameInput } from './useNameInput';

type Props = Pick<NameRules, 'maxLength' | 'otherNames'> & {
  title: string;
  label: string;
  initialName: string;
  placeholder?: string;
  saveLabel?: string;
  /** Receives a valid, normalized name. */
  onSave: (name: string) => void;
  onDelete?: () => void;
  onClose?: () => void;
};

/** A sheet that edits one name. */
export function NameSheet({ label, initialName, maxLength, otherNames, ...props }: Props) {
  const { fieldProps, hasChanged, submitName } = useNameInput(initialName, { maxLength, otherNames });

  function saveName() {
    const name = submitName();
    if (name !== null) props.onSave(name);
  }

  return (
    <Sheet
      title={props.title}
      hasUnsavedChanges={hasChanged}
      onClose={props.onClose}
      footer={<SaveButtons saveLabel={props.saveLabel} onSave={saveName} onDelete={props.onDelete} />}
    >
      <SheetBody>
        <Field label={label}>
          <TextField
            label={label}
            placeholder={props.placeholder}
            autoFocus
            onSubmitEditing={saveName}
            {...fieldProps}
          />
        </Field>
      </SheetBody>
    </Sheet>
  );
}
