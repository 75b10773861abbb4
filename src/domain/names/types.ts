export type SkipReason =
  'title' | 'heading' | 'duplicate' | 'waitingList' | 'notComing' | 'tooLong' | 'noName';

export type NameListEntry = { text: string; skipReason: SkipReason | null };

export type Attendance = 'coming' | 'waitingList' | 'notComing';

/** A non-blank line of pasted text, as the parsing steps pass it on. */
export type ListLine = NameListEntry & {
  /** A table cell holds one name, so it is neither split nor taken for a heading. */
  isTableCell?: boolean;
  /** Set by the line's section, label or attendance column. */
  attendance?: Attendance;
};
