import type { TextStyle } from './measureText';

/** Lengths in points, shared by the fit calculation and the style sheet. */
export const PDF_METRICS = {
  margin: 38,
  sectionGap: 13,
  headingGap: 5,
  columnGap: 16,
  /** The space between a rule and the text beside it. */
  rulePadding: 3,
  ruleWidth: 0.75,
  positionNumberWidth: 18,
  detailColumnCount: 3,
  legendColumnCount: 3,
};

export type PdfTextStyles = ReturnType<typeof getPdfTextStyles>;

export function getPdfTextStyles(fontSize: number) {
  return {
    title: { face: 'heading', fontSize: 25, lineHeight: 31 },
    overline: { face: 'text', fontSize: 9, lineHeight: 12 },
    question: { face: 'heading', fontSize: fontSize + 4, lineHeight: fontSize + 10 },
    cardName: { face: 'heading', fontSize: fontSize + 2, lineHeight: fontSize + 6 },
    body: { face: 'text', fontSize, lineHeight: fontSize * 1.4 },
  } satisfies Record<string, TextStyle>;
}

export function getColumnWidth(contentWidth: number, columnCount: number): number {
  return (contentWidth - (columnCount - 1) * PDF_METRICS.columnGap) / columnCount;
}
