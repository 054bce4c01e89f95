export type RulesToken =
  | {kind: 'text'; text: string; isReminder: boolean}
  | {kind: 'keyword'; text: string}
  | {kind: 'energy'; amount: string}
  /** `color` is capitalized as in `Card.colors`, or `null` for a rune of any color. */
  | {kind: 'rune'; color: string | null}
  | {kind: 'might' | 'exhaust' | 'arrow'};

const TOKEN_BOUNDARY = /(\{[^{}]+\}|\[[^[\]]+\]|[()])/;

function parseSymbol(symbol: string, isReminder: boolean): RulesToken {
  const [name, value = ''] = symbol.split(':');
  switch (name) {
    case 'might':
    case 'exhaust':
      return {kind: name};
    case 'energy':
      return {kind: 'energy', amount: value};
    case 'rune':
      return {
        kind: 'rune',
        color: value === 'any' ? null : value.charAt(0).toUpperCase() + value.slice(1),
      };
    default:
      // A symbol from a later set reads as words.
      return {kind: 'text', text: `${name} ${value}`.trim(), isReminder};
  }
}

function parsePart(part: string, isReminder: boolean): RulesToken {
  const content = part.slice(1, -1);
  if (part.startsWith('{') && part.endsWith('}')) {
    return parseSymbol(content, isReminder);
  }
  if (part.startsWith('[') && part.endsWith(']')) {
    return /^>+$/.test(content) ? {kind: 'arrow'} : {kind: 'keyword', text: content};
  }
  return {kind: 'text', text: part, isReminder};
}

function tokenizeLine(line: string): RulesToken[] {
  const tokens: RulesToken[] = [];
  let parenthesisDepth = 0;
  for (const part of line.split(TOKEN_BOUNDARY).filter(Boolean)) {
    parenthesisDepth += part === '(' ? 1 : 0;
    tokens.push(parsePart(part, parenthesisDepth > 0));
    parenthesisDepth -= part === ')' && parenthesisDepth > 0 ? 1 : 0;
  }
  return tokens;
}

/** One token list for each paragraph of `text`. Text in parentheses is reminder text. */
export function tokenizeRulesText(text: string): RulesToken[][] {
  return text
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(tokenizeLine);
}

/** Splits a paragraph at its spaces, so that punctuation wraps with the symbol before it. */
export function groupTokensByWord(tokens: RulesToken[]): RulesToken[][] {
  const words: RulesToken[][] = [[]];
  for (const token of tokens) {
    if (token.kind !== 'text') {
      words[words.length - 1].push(token);
      continue;
    }
    token.text.split(/\s/).forEach((text, index) => {
      if (index > 0) {
        words.push([]);
      }
      if (text !== '') {
        words[words.length - 1].push({...token, text});
      }
    });
  }
  return words.filter(word => word.length > 0);
}

function describeToken(token: RulesToken): string {
  switch (token.kind) {
    case 'text':
    case 'keyword':
      return token.text;
    case 'energy':
      return ` ${token.amount} energy `;
    case 'rune':
      return ` ${token.color ?? 'any'} rune `;
    case 'arrow':
      return ': ';
    default:
      return ` ${token.kind} `;
  }
}

/** The paragraph in words, for a screen reader. */
export function describeRulesTokens(tokens: RulesToken[]): string {
  return tokens
    .map(describeToken)
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/ ([.,:)])/g, '$1')
    .trim();
}
