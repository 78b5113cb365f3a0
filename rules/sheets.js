export const MAX_SHEET_ROWS = 5000;
export const MAX_SHEET_BYTES = 5 * 1024 * 1024;

/** An export writes this in place of a private fragrance's id. */
export const PRIVATE_FRAGRANCE_MARKER = 'private';

/**
 * Text that a spreadsheet would run as a formula. An export puts an apostrophe
 * before it. Text that already has apostrophes there gets one more, so that
 * `unescapeFormula` restores every value.
 */
export const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell) {
  const isEscaped = cell.startsWith("'") && FORMULA_PATTERN.test(cell);
  return isEscaped ? cell.slice(1) : cell;
}
