export function getReadingKey(readingId: string) {
  return ['reading', readingId];
}
