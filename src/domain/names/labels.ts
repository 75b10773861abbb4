import { cleanName } from './cleanName';
import { isEventDetailKeyword, isHeadingKeyword, isRoleKeyword } from './keywords';
import { isNumbered, removeListMarkers } from './markers';
import { removeTrailingNote } from './removeTrailingNote';
import { isSentence } from './sentences';
import { splitAtSeparators } from './separators';

/** `text` is the start of the line as written; `content` is the rest, or '' when that holds no name. */
type Label = { text: string; keyword: string; content: string };

const BRACKETED_LABEL = /^(?:【[^】]*】|[[［<＜〈《][^\]］>＞〉》@]*[\]］>＞〉》])/;
// The colon of a time, a URL or an emoticon does not end a label.
const LABEL_COLON = /[:：](?![0-9０-９]{2}|\/\/|-?[()DP]$)/;
// A space ends only a Japanese label: "In Young" and "No Min-woo" are names.
const UNPUNCTUATED_LABEL = /^[(（][^)）]+[)）]|^[^ ]*[ぁ-ヶ一-鿿] |^[^-–—]+ [-–—] /;
const DECORATED_HEADING = /^#{1,6} |^[-=─━]{2}.*[-=─━]{2}$/;
const HEAD_COUNT = / ?[(（]?[0-9０-９]{1,3}(?:\/\d{1,3})?[名人]?[)）]?$/;
const OCCASION = / (?:for \w+|this week|today|tonight)$|^(?:今週|今回|今日|本日|明日)の/i;

/** Returns "Waiting list" for "*Waiting list for Tuesday (2)*". */
function getKeyword(label: string): string {
  const words = removeTrailingNote(cleanName(label)).replace(HEAD_COUNT, '').replace(OCCASION, '');
  return cleanName(words.replace(/[(（)）]/g, ''));
}

function isLabelKeyword(keyword: string): boolean {
  return isHeadingKeyword(keyword) || isRoleKeyword(keyword) || isEventDetailKeyword(keyword);
}

function createLabel(line: string, keyword: string, rest: string): Label {
  if (cleanName(rest.replace(HEAD_COUNT, '')) === '') return { text: line, keyword, content: '' };
  return { text: line.slice(0, -rest.length).trim(), keyword, content: rest.trim() };
}

function findLeadingLabel(line: string): Label | undefined {
  const text = removeListMarkers(line);
  const bracketedLabel = BRACKETED_LABEL.exec(text)?.[0];
  if (bracketedLabel) {
    return createLabel(line, getKeyword(bracketedLabel.slice(1, -1)), text.slice(bracketedLabel.length));
  }
  const label = UNPUNCTUATED_LABEL.exec(text)?.[0];
  if (!label) return undefined;
  const keyword = getKeyword(label);
  const isLabel = isHeadingKeyword(keyword) || isEventDetailKeyword(keyword);
  return isLabel ? createLabel(line, keyword, text.slice(label.length)) : undefined;
}

function listsSeveralNames(text: string): boolean {
  return splitAtSeparators(text).filter((item) => !/^\p{Ll}/u.test(item)).length > 1;
}

/** "Keepers: Mira" and "Lions: Mira, Jonas" have a label. In "Mira: late", the name comes first. */
function findColonLabel(line: string): Label | undefined {
  const colonIndex = removeTrailingNote(line).search(LABEL_COLON);
  if (colonIndex === -1) return undefined;
  const label = line.slice(0, colonIndex).trim();
  const rest = line.slice(colonIndex + 1);
  const keyword = getKeyword(label) || label;
  const endsLine = /^[*_]*$/.test(rest);
  const isLabel = endsLine || isLabelKeyword(keyword) || isSentence(keyword) || listsSeveralNames(rest);
  return isLabel ? createLabel(line, keyword, rest) : undefined;
}

function findWholeLineLabel(line: string): Label | undefined {
  const keyword = getKeyword(line);
  const isHeading = keyword !== '' && (isHeadingKeyword(keyword) || DECORATED_HEADING.test(line));
  return isHeading ? { text: line, keyword, content: '' } : undefined;
}

/** Finds the heading that a normalized `line` consists of or starts with. A numbered line has none. */
export function findLabel(line: string): Label | undefined {
  if (isNumbered(line)) return undefined;
  return findLeadingLabel(line) ?? findColonLabel(line) ?? findWholeLineLabel(line);
}
