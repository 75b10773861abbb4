import { useDeferredValue, useMemo, useState } from 'react';

import { indexPeople } from '@/domain/names/personIndex';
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
  const memberIndex = useMemo(() => indexPeople(members), [members]);
  // The field shows each keystroke before a long list is parsed again.
  const parsedText = useDeferredValue(text);
  const parsedRows = useMemo(
    () => (isPasteTooLong(parsedText) ? [] : createPasteRows(parsedText, memberIndex)),
    [parsedText, memberIndex],
  );
  const rows = useMemo(
    () => applyPasteEdits(parsedRows, editByRowId, memberIndex),
    [parsedRows, editByRowId, memberIndex],
  );

  function editRow(rowId: string, edit: PasteRowEdit): void {
    setEditByRowId((edits) => new Map(edits).set(rowId, { ...edits.get(rowId), ...edit }));
  }

  return { text, setText, rows, editRow };
}
