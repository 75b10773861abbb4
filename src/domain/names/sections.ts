import { getAttendance, isEventDetailKeyword } from './keywords';
import { findLabel } from './labels';
import { isNumbered } from './markers';
import type { Attendance, ListLine } from './types';

// A cross that is the only mark of a line covers every name in it.
const CROSSED_LINE = /^[❌×✕][^\p{S}〇]+$/u;

/**
 * Marks headings and gives each line the attendance of its section, which lasts until the next heading.
 * A label with names beside it ("Out: Mira") covers only those, unless they start a numbered list.
 */
export function markSections(lines: ListLine[]): ListLine[] {
  let sectionAttendance: Attendance | undefined;

  return lines.flatMap((line): ListLine[] => {
    if (line.skipReason) return [line];
    const label = line.isTableCell ? undefined : findLabel(line.text);
    if (!label) {
      const lineAttendance = CROSSED_LINE.test(line.text) ? 'notComing' : line.attendance;
      return [{ ...line, attendance: lineAttendance ?? sectionAttendance }];
    }
    if (isEventDetailKeyword(label.keyword)) return [{ text: line.text, skipReason: 'title' }];

    const attendance = getAttendance(label.keyword);
    const heading: ListLine = { text: label.text, skipReason: 'heading' };
    sectionAttendance = label.content === '' || isNumbered(label.content) ? attendance : undefined;
    return label.content === ''
      ? [heading]
      : [heading, { text: label.content, skipReason: null, attendance }];
  });
}
