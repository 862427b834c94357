const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Trims each line, keeps at most one blank line in a row, and makes every line break `\n`. */
export function normalizeExportText(text: string): string {
  return text
    .split(LINE_BREAK)
    .map((line) => line.replace(/[ \p{Cc}]+/gu, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
