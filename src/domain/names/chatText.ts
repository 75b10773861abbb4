// "[08/01/2027, 19:02:11] " on iOS and "08/01/2027, 19:02 - " on Android, before "Sender: message".
const MESSAGE_TIMESTAMP =
  /^\u200e?(?:\[\d[\d/.,: \u202fapm-]{8,28}\]|\d[\d/.]{5,9}, [\d: \u202fapm]{4,9} -) (?=\p{L}|[~+])/gimu;
const CROSS_MARK_SHORTCODE = /\B:(?:x|no_entry|no_entry_sign|-1):/g;
const EMOJI_SHORTCODE = /\B:[a-z+][a-z\d_-]{0,40}:/g;
const EMOTICON = / [:;]-?[)DP](?=\s|$)/g;

/** Removes WhatsApp's message timestamps and emoticons, and turns Slack's emoji shortcodes into symbols. */
export function normalizeChatText(text: string): string {
  return text
    .replace(MESSAGE_TIMESTAMP, '')
    .replace(EMOTICON, '')
    .replace(CROSS_MARK_SHORTCODE, '❌')
    .replace(EMOJI_SHORTCODE, '▫');
}
