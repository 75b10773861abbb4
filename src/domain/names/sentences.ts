const SENTENCE_PATTERNS = [
  /^(?:hi|hey|dear) (?:all|everyone|team|guys|folks)\b/,
  /^(?:hello|thanks|thank you|cheers|(?:best |kind )?regards|please|pls|sorry|see you|sent from)(?:[ ,.!]|$)/,
  /^(?:who['’]?s|who is|let me|add your|bring|don['’]t|we need|here is|here are|here['’]s) /,
  /(?:です|[いきしり]ます|ません|ました|でした|ましょう|ください|こんにちは|こんばんは)[かねよ]?(?![ぁ-ヶ一-鿿])/,
  /^(?:none|nobody|no one|n\/a|tb[acd]|なし|無し)$|^以上|^合?計 ?[0-9０-９]/,
];
const SENTENCE = new RegExp(SENTENCE_PATTERNS.map((pattern) => pattern.source).join('|'), 'i');

/** Tests for the greetings, requests and remarks that surround a list in a chat or an e-mail. */
export function isSentence(text: string): boolean {
  return SENTENCE.test(text);
}
