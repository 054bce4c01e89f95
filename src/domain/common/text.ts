const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’‛`´ʼ′]/g;
const NON_WORD_CHARACTERS = /[^a-z0-9]+/g;
const THOUSANDS_BOUNDARIES = /\B(?=(\d{3})+$)/g;

/** Lower-case words without accents or punctuation: "Kai’Sa - Survivor" → "kaisa survivor". */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(NON_WORD_CHARACTERS, ' ')
    .trim();
}

/** The key under which two spellings of one card name are equal. */
export function getNameKey(name: string): string {
  return foldText(name).replaceAll(' ', '');
}

/** Counts Unicode code points, as the server does: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** An integer with thousands separators: 1394 → "1,394". `toLocaleString` is slow on Hermes. */
export function formatInteger(value: number): string {
  return String(value).replace(THOUSANDS_BOUNDARIES, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** One decimal, rounded half up: 2 of 3 → "66.7%". */
export function formatPercent(count: number, totalCount: number): string {
  const tenths = totalCount === 0 ? 0 : Math.round((count * 1000) / totalCount);
  return `${(tenths / 10).toFixed(1)}%`;
}
