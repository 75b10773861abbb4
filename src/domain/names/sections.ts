import { cleanName } from './cleanName';
import { getAttendance, isEventDetailKeyword, isGroupKeyword, isRoleKeyword } from './keywords';
import { isNumbered, removeListMarkers } from './markers';
import { removeTrailingNote } from './removeTrailingNote';
import { isSentence } from './sentences';
import { splitAtSeparators } from './separators';
import type { Attendance, ListLine } from './types';

const BRACKETED_LABEL = /^(?:【[^】]*】|[[［<＜〈《][^\]］>＞〉》@]*[\]］>＞〉》])/;
// The colon of a time or a URL does not end a label.
const LABEL_COLON = /[:：](?![0-9０-９]{2}|\/\/|-?[()DP]$)/;
const DECORATED_HEADING = /^#{1,6} |^[-=─━]{2}.*[-=─━]{2}$/;
const HEAD_COUNT = / ?[(（]?[0-9０-９]{1,3}(?:\/\d{1,3})?[名人]?[)）]?$/;

/** `text` is the start of the line as written; `content` is the rest, or '' when it holds no name. */
type Label = { text: string; keyword: string; content: string };

function getKeyword(label: string): string {
  return cleanName(removeTrailingNote(cleanName(label)).replace(HEAD_COUNT, ''));
}

function isHeadingKeyword(keyword: string): boolean {
  return isGroupKeyword(keyword) || getAttendance(keyword) !== undefined;
}

function createLabel(line: string, name: string, rest: string): Label {
  const keyword = getKeyword(name);
  if (cleanName(rest.replace(HEAD_COUNT, '')) === '') return { text: line, keyword, content: '' };
  return { text: line.slice(0, -rest.length).trim(), keyword, content: rest.trim() };
}

function findBracketedLabel(line: string): Label | undefined {
  const text = removeListMarkers(line);
  const label = BRACKETED_LABEL.exec(text)?.[0];
  return label === undefined ? undefined : createLabel(line, label.slice(1, -1), text.slice(label.length));
}

/** "Keepers: Mira" and "Lions: Mira, Jonas" have a label. In "Mira: late", the name comes first. */
function findColonLabel(line: string): Label | undefined {
  const colonIndex = removeTrailingNote(line).search(LABEL_COLON);
  if (colonIndex === -1) return undefined;
  const rest = line.slice(colonIndex + 1);
  const label = createLabel(line, line.slice(0, colonIndex), rest);
  const { keyword, content } = label;
  if (keyword === '') return undefined;
  if (isHeadingKeyword(keyword) || isRoleKeyword(keyword) || isEventDetailKeyword(keyword)) return label;
  if (isNumbered(line)) return undefined;
  return /^[*_]*$/.test(rest) || isSentence(keyword) || splitAtSeparators(content).length > 1
    ? label
    : undefined;
}

function findBareLabel(line: string): Label | undefined {
  const keyword = getKeyword(line);
  const isHeading = isHeadingKeyword(keyword) || (keyword !== '' && DECORATED_HEADING.test(line));
  return isHeading && !isNumbered(line) ? { text: line, keyword, content: '' } : undefined;
}

function findLabel({ text, nameCells }: ListLine): Label | undefined {
  return nameCells ? undefined : (findBracketedLabel(text) ?? findColonLabel(text) ?? findBareLabel(text));
}

/**
 * Marks headings and gives each line the attendance of its section, which lasts until the next heading.
 * A label with names beside it ("Out: Mira") covers only those, unless they start a numbered list.
 */
export function markSections(lines: ListLine[]): ListLine[] {
  let sectionAttendance: Attendance | undefined;

  return lines.flatMap((line): ListLine[] => {
    if (line.skipReason) return [line];
    const label = findLabel(line);
    if (!label) return [{ ...line, attendance: line.attendance ?? sectionAttendance }];
    if (isEventDetailKeyword(label.keyword)) return [{ text: line.text, skipReason: 'title' }];

    const attendance = getAttendance(label.keyword);
    const heading: ListLine = { text: label.text, skipReason: 'heading' };
    sectionAttendance = label.content === '' || isNumbered(label.content) ? attendance : undefined;
    return label.content === ''
      ? [heading]
      : [heading, { text: label.content, skipReason: null, attendance }];
  });
}
