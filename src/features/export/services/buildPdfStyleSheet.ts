import type { PdfPage } from '@/domain/export/fitPdfPage';
import type { TextStyle } from '@/domain/export/measureText';
import { getPdfTextStyles, PDF_METRICS } from '@/domain/export/pdfMetrics';
import { PALETTES } from '@/theme/palettes';

/** System fonts, because neither phone waits for an embedded font before it prints. */
const FONT_FAMILIES: Record<TextStyle['face'], string> = {
  heading: 'Palatino, "Noto Serif", Georgia, "Times New Roman", serif',
  text: '"Helvetica Neue", Roboto, Arial, sans-serif',
};

/** Every vertical length here has its term in `measurePdfText` or `fitPdfPage`. */
export function buildPdfStyleSheet(page: PdfPage): string {
  // The phones map CSS pixels to paper differently, so lengths are fractions of the page width.
  const toLength = (points: number) => `${((points / page.width) * 100).toFixed(4)}cqw`;
  const toFont = ({ face, fontSize, lineHeight }: TextStyle, weight = 400) =>
    `font: ${weight} ${toLength(fontSize)}/${toLength(lineHeight)} ${FONT_FAMILIES[face]}`;

  const { foreground, muted, primary, accent, border } = PALETTES.light;
  const styles = getPdfTextStyles(page.fontSize);
  const margin = toLength(PDF_METRICS.margin);
  const headingGap = toLength(PDF_METRICS.headingGap);
  const rule = `${toLength(PDF_METRICS.ruleWidth)} solid`;

  return `
@page { margin: 0; }
* { margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { container-type: inline-size; }
main { padding: ${margin} ${margin} 0; color: ${foreground}; ${toFont(styles.body)}; }
h1, p { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext; }
h1 { color: ${primary}; ${toFont(styles.title, 700)}; }
h2 { color: ${accent}; text-transform: uppercase; letter-spacing: 0.06em; ${toFont(styles.overline, 700)}; }
section { margin-top: ${toLength(PDF_METRICS.sectionGap)}; }
section > h2 { margin-bottom: ${headingGap}; }
img { display: block; width: 100%; height: ${toLength(page.image.height)}; border-radius: ${toLength(10)}; }
.columns { display: grid; grid-auto-columns: minmax(0, 1fr); column-gap: ${toLength(PDF_METRICS.columnGap)}; }
.details { grid-template-columns: repeat(${PDF_METRICS.detailColumnCount}, minmax(0, 1fr)); margin-top: ${headingGap}; padding-top: ${headingGap}; border-top: ${rule} ${accent}; }
.question { ${toFont(styles.question)}; font-style: italic; }
.legend { grid-template-columns: repeat(${PDF_METRICS.legendColumnCount}, minmax(0, 1fr)); }
.entry { display: flex; align-items: baseline; border-bottom: ${rule} ${border}; }
.entry p { min-width: 0; color: ${muted}; }
.entry b { color: ${foreground}; }
.number { flex: none; width: ${toLength(PDF_METRICS.positionNumberWidth)}; color: ${accent}; font-weight: 700; }
.inline b::after { content: ' ·'; color: ${muted}; font-weight: 400; }
.stacked .entry { padding: ${toLength(PDF_METRICS.rulePadding)} 0; }
.stacked b { display: block; ${toFont(styles.cardName, 700)}; }
.notes { grid-auto-flow: column; }
`;
}
