// Control characters except line feed and tab, and the marks that reorder or break lines.
const UNSAFE_CHARACTER_PATTERN = /(?![\n\t])[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

/** Writes as \uXXXX each character that a terminal would interpret. JSON text stays valid. */
export function escapeTerminalText(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
