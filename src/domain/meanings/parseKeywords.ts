import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

const SEPARATORS = /[,;\n，、،]/;

/** Splits a typed list. Of keywords that differ only in case or accents, the first is kept. */
export function parseKeywords(text: string): string[] {
  const keywordsByNormalizedText = new Map<string, string>();
  for (const part of text.split(SEPARATORS)) {
    const keyword = part.replace(/\s+/g, ' ').trim();
    const normalizedText = normalizeSearchText(keyword);
    if (normalizedText !== '' && !keywordsByNormalizedText.has(normalizedText)) {
      keywordsByNormalizedText.set(normalizedText, keyword);
    }
  }
  return [...keywordsByNormalizedText.values()];
}
