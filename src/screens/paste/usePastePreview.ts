import { useDeferredValue, useMemo, useState } from 'react';

import {
  applyPasteEdits,
  createPasteRows,
  isPasteTooLong,
  type PasteRowEdit,
} from '@/domain/paste/pasteRows';
import type { Member } from '@/domain/roster/types';

export function usePastePreview(members: Member[]) {
  const [text, setText] = useState('');
  const [editByRowId, setEditByRowId] = useState(new Map<string, PasteRowEdit>());
  // The field shows each keystroke before a long list is parsed again.
  const parsedText = useDeferredValue(text);
  const parsedRows = useMemo(
    () => (isPasteTooLong(parsedText) ? [] : createPasteRows(parsedText, members)),
    [parsedText, members],
  );
  const rows = useMemo(
    () => applyPasteEdits(parsedRows, editByRowId, members),
    [parsedRows, editByRowId, members],
  );

  function editRow(rowId: string, edit: PasteRowEdit): void {
    setEditByRowId((edits) => new Map(edits).set(rowId, { ...edits.get(rowId), ...edit }));
  }

  return { text, setText, rows, editRow };
}
