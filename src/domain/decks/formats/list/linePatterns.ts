export const COMMENT_PREFIX = /^[>\s"]*(#+|\/\/)\s*/;
/** After a bare "Deck:", text with a digit is cards and no title. */
export const TITLE_LINE = /^\W{0,9}(?:deck ?name|name|title|deck(?!.*\d))[*_]*:[*_ ]*(\w.*)/i;
const CODE_FENCE = /^[> ]*(```|~~~)\w*$/;
/** Latin, Greek, Cyrillic and East Asian letters and digits; no punctuation, symbol or emoji. */
export const WORD_CHARACTER = /[0-9a-z\u00e0-\u00f6\u0100-\u1fff\u3040-\ud7ff]/i;
/** The note on our own export, and the header row of a table. */
const IGNORED_LINE =
  /^\W*(invalid\W*|((qty|quantity|count|amount|copies|card|name|section|type)[\W_]*){2,4})$/i;
/** "3x:" or "2 copies:", before the names that have this quantity. */
export const GROUP_LABEL = /^\W*(\d{1,2})[ -]?(?:[x×]|copies|copy|ofs?)(?: each)?[*_]*:/i;
/** Marks one line, unlike a heading, when a list has it on several. */
export const SIDE_LINE_PREFIX = /^\W*sb:.*\w/i;
export const STRUCK_LINE = /^\W*~~.*~~\W*$/;
/** "+1 Name" or "-1 Name", as in a sideboard guide. */
export const CHANGE_LINE = /^[> ]*([+−-])\d/;

export function isIgnoredLine(text: string): boolean {
  return !WORD_CHARACTER.test(text) || CODE_FENCE.test(text) || IGNORED_LINE.test(text);
}
