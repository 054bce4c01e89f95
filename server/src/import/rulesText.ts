import {compile} from 'html-to-text';

const DEFAULT_COPY_LIMIT = 3;
const BLOCK_OPTIONS = {leadingLineBreaks: 1, trailingLineBreaks: 1};

const API_SYMBOLS: Record<string, string | undefined> = {
  S: '{might}',
  M: '{might}',
  T: '{exhaust}',
  E: '{exhaust}',
  A: '{rune:any}',
  R: '{rune:fury}',
  G: '{rune:calm}',
  B: '{rune:mind}',
  O: '{rune:body}',
  P: '{rune:chaos}',
  Y: '{rune:order}',
};

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    {selector: 'p', options: BLOCK_OPTIONS},
    {selector: 'ul', options: {...BLOCK_OPTIONS, itemPrefix: '• '}},
    {selector: 'a', options: {ignoreHref: true}},
  ],
});

function joinSections(sections: string[]): string {
  return sections
    .map(section => section.replace('[NO TEXT]', '').trim())
    .filter(section => section !== '')
    .join('\n');
}

export function convertGalleryText(htmlSections: string[]): string {
  return joinSections(htmlSections.map(html => convertHtmlToText(html)))
    .replace(/:rb_(might|exhaust):/g, '{$1}')
    .replaceAll(':rb_rune_rainbow:', '{rune:any}')
    .replace(/:rb_(energy|rune)_([a-z0-9]+):/g, '{$1:$2}');
}

/** `[C]` is the card's own color, or any color when it has several or none. */
export function convertApiText(sections: string[], colors: string[]): string {
  const hasOneColor = colors.length === 1 && colors[0] !== 'Colorless';
  return joinSections(sections)
    .replaceAll('[C]', `{rune:${hasOneColor ? colors[0].toLowerCase() : 'any'}}`)
    .replace(/\[(\d+)\]/g, '{energy:$1}')
    .replace(/\[([A-Z])\]/g, (token, letter: string) => API_SYMBOLS[letter] ?? token);
}

/** Returns null when a deck may hold any number of copies. */
export function getCopyLimit(text: string): number | null {
  if (/any number of cards named/i.test(text)) {
    return null;
  }
  return text.includes('[Unique]') ? 1 : DEFAULT_COPY_LIMIT;
}
