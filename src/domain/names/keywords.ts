import type { Attendance } from './types';

const MAX_KEYWORD_LENGTH = 40;

/** Returns a predicate that tests whether a whole text matches one of `patterns`, ignoring case and width. */
function createMatcher(...patterns: RegExp[]): (text: string) => boolean {
  const wholeTextPattern = new RegExp(`^(?:${patterns.map((pattern) => pattern.source).join('|')})$`, 'i');
  return (text) => text.length <= MAX_KEYWORD_LENGTH && wholeTextPattern.test(text.normalize('NFKC'));
}

const isComingKeyword = createMatcher(
  /(?:i['’]?m |count me )?in|yes|ok|coming|going|playing|attending|confirmed|present|available/,
  /(?:参加|出席)(?:者|予定|予定者|します|です?)?|行きます|[○◯〇✅✓✔]/,
);

const isWaitingKeyword = createMatcher(
  /wait(?:ing)?[ -]?list(?:ed)?|waiting|reserves?(?: list)?|subs?|substitutes?|stand-?by|backups?/,
  /maybes?|tentative/,
  /キャンセル待ち|キャン待ち|補欠|控え|待機|未定|保留|未回答/,
);

const isNotComingKeyword = createMatcher(
  /(?:i['’]?m |dropped |pulled |count me )?out|no|absent(?:ees)?|injured|sick|cancell?ed|declined|unavailable|apologies/,
  /away|on (?:holiday|vacation)|not (?:this week|today|tonight)/,
  /not (?:coming|going|playing|attending|available)|can(?:['’]?t|not) (?:come|play|make it)(?: this week| today| tonight)?|drop-?outs/,
  /(?:欠席|不参加|お?休み|キャンセル|見学)(?:者|します|です?)?|[病公]?欠|出停|(?:行け|参加でき)ません|[×✕✖✗✘❌]/,
);

export function getAttendance(text: string): Attendance | undefined {
  if (isComingKeyword(text)) return 'coming';
  if (isWaitingKeyword(text)) return 'waitingList';
  return isNotComingKeyword(text) ? 'notComing' : undefined;
}

const isCheckedValue = createMatcher(/y|true/);
const isUncheckedValue = createMatcher(/n|false/);

/** Reads a cell of an attendance column, which can also hold an initial or a spreadsheet's checkbox. */
export function getCellAttendance(cell: string): Attendance | undefined {
  if (isCheckedValue(cell)) return 'coming';
  return isUncheckedValue(cell) ? 'notComing' : getAttendance(cell);
}

const isGroupKeyword = createMatcher(
  /(?:full )?names?|players|members|participants|attendees|students|guests|roster|squad|line-?up/,
  /(?:goal)?keepers|goalies|outfield|defenders|midfielders|forwards|coaches|boys|girls|men|women/,
  /(?:team|group)(?: \S{1,12})?|\S{1,12} team/,
  /氏名|お?名前|名簿|(?:参加)?メンバー|(?:参加者|出席者|メンバー)(?:一覧|リスト|名簿|表)|男子|女子|男性|女性/,
  /[^ ,、]{1,8}(?:チーム|グループ)|(?:チーム|グループ) ?\w?|(?:\d年 ?)?\w{1,2}[班組]|\d年生?/,
);

/** A heading even without a colon or brackets. */
export function isHeadingKeyword(text: string): boolean {
  return isGroupKeyword(text) || getAttendance(text) !== undefined;
}

/** A label before a single name, as in "Captain: Mira". */
export const isRoleKeyword = createMatcher(
  /captain|coach|host|organi[sz]er|guest|(?:goal)?keeper|goalie|gk|df|mf|fw|player ?\d{0,2}|to|cc|bcc|from/,
  /(?:red|blue|green|yellow|orange|white|black|bib)s?/,
  /キャプテン|主将|コーチ|監督|幹事|キーパー|ゴレイロ|ゲスト|助っ人|遅刻|[赤青緑黄白黒]/,
);

/** A label before a detail of the event, as in "Venue: North hall". */
export const isEventDetailKeyword = createMatcher(
  /when|where|date|time|kick[ -]?off|venue|location|place|address|pitch|cost|price|fee|notes?|subject|sent/,
  /日時|日程|日付|時間|場所|会場|集合(?:時間|場所)?|参加費|会費|費用|持ち物|定員|締め?切り?|備考|件名/,
);

export const isFullNameHeader = createMatcher(
  /(?:(?:full|player|student|pupil|member|participant|display|(?:what is )?your)[ _]?)?names?/,
  /(?:選手|生徒|児童|参加者|メンバー)氏?名|氏 ?名|お?名 ?前|姓名/,
);

export const isPersonHeader = createMatcher(
  /(?:player|student|pupil|member|participant|attendee|nickname)s?/,
  /選手|生徒|参加者|メンバー|ニックネーム/,
);

export const isGivenNameHeader = createMatcher(/(?:first|given|fore)[ _]?name|名|名前/);

export const isFamilyNameHeader = createMatcher(/(?:last|family|sur)[ _]?name|姓|氏|名字|苗字/);

export const isAttendanceHeader = createMatcher(
  /(?:are you )?(?:attending|coming|playing)|attendance|present|rsvp|status|出欠|出席|参加(?:可否)?/,
);

/** A header or value of a column that describes people without naming them. */
export const isAttributeKeyword = createMatcher(
  /no|nr|number|id|team|class|timestamp|番号|学年|クラス/,
  /[a-z]|[a-z]?\d{1,8}[a-z]?|(?:\d{1,2}[年組番班歳]){1,3}|yes|true|false|(?:fe)?male|[男女][子性]?/,
  /gk|df|mf|fw|def|mid|fwd|(?:goal)?keeper|defender|midfielder|forward|striker|player|member|coach/,
  /beginner|intermediate|advanced|paid|unpaid|初心者|経験者|[初中上]級/,
);
