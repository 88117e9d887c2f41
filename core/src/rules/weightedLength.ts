import emojiRegex from 'emoji-regex';
import twitterText from 'twitter-text';

const emoji = emojiRegex();
// Without a variation selector these two are ordinary characters to X.
const textSymbols = ['©', '®'];

/** A text's length as X counts it: a link is 23, an emoji or a CJK character 2. */
export function weightedLength(text: string): number {
  // twitter-text counts each part of an emoji that is newer than its table.
  const withOldEmoji = text.replace(emoji, match =>
    textSymbols.includes(match) ? match : '😀',
  );
  return twitterText.parseTweet(withOldEmoji).weightedLength;
}
