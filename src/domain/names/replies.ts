import { cleanName } from './cleanName';
import { getAttendance } from './keywords';
import type { Attendance } from './types';

// × counts only at an edge, because it also joins the names of a pair.
const CROSS_MARK = /[❌❎✖✗✘🚫⛔👎🙅🤕🤒]|^[×✕]|[ .・][×✕]\S|[×✕][)）]?$/u;
const STRIKETHROUGH = /(?:^|[^@~])~{1,2}[^\s~][^~]*~/;

// An English keyword needs punctuation before it: "Jae In" and "Min-sub" are names.
const REPLY_PATTERNS = [
  /[(（[【]([^()（）[\]【】]*)[)）\]】]$/,
  /(?: [-–—]|[:：→…])([^-–—:：→…]*)$/,
  / ([ぁ-ヶ一-鿿]+)$/,
];

/** Any clause can hold the answer, as in "sorry, out". */
function findAttendance(reply: string): Attendance | undefined {
  return reply
    .split(/[,、]/)
    .map((clause) => getAttendance(clause.trim()))
    .find((attendance) => attendance !== undefined);
}

/** Reads one person's entry, such as "2. Jonas ❌" or "佐藤（欠席）". `name` is '' when it has none. */
export function parseReply(text: string): { name: string; attendance?: Attendance } {
  const name = cleanName(text);
  for (const pattern of REPLY_PATTERNS) {
    const reply = pattern.exec(name);
    const attendance = reply && findAttendance(reply[1]);
    if (attendance) return { name: cleanName(name.slice(0, reply.index)), attendance };
  }
  return CROSS_MARK.test(text) || STRIKETHROUGH.test(text) ? { name, attendance: 'notComing' } : { name };
}
