const SENTENCE_STYLES = [
  /^(?:hi|hey|dear) (?:all|everyone|team|guys|folks)\b/,
  /^(?:hello|thanks|thank you|cheers|(?:best |kind )?regards|please|pls|see you|sent from)(?:[ ,.!]|$)/,
  /^(?:who['’]?s|who is|let me|add your|bring|don['’]t|we need|here is|here are|here['’]s) /,
  /(?:です|[いきしり]ます|ません|ました|でした|ましょう|ください|こんにちは|こんばんは)[かねよ]?(?![ぁ-ヶ一-鿿])/,
];
const SENTENCE = new RegExp(SENTENCE_STYLES.map((style) => style.source).join('|'), 'i');

/** Tests for the greetings and requests that surround a list in a chat or an e-mail. */
export function isSentence(text: string): boolean {
  return SENTENCE.test(text);
}
