import { colors } from '../../global/theme';

/** These values are CSS string contents, so they must never hold text from a user or an employer. */
interface FooterLabels {
  title: string;
  page: string;
  pageOf: string;
}

/** An engine without page margin boxes, such as WebKit, omits the footer and its page numbers. */
export function createStatementStyles({ title, page, pageOf }: FooterLabels): string {
  const fontFamily = '-apple-system, Roboto, Arial, sans-serif';
  const footerStyle = `font: 8pt ${fontFamily}; color: ${colors.textSecondary};`;
  return `
    @page {
      size: A4;
      margin: 15mm 15mm 18mm;
      @bottom-left { content: "${title}"; ${footerStyle} }
      @bottom-right { content: "${page} " counter(page) " ${pageOf} " counter(pages); ${footerStyle} }
    }
    body { margin: 0; font: 9pt/1.35 ${fontFamily}; color: black; }
    header { padding-bottom: 8pt; border-bottom: 1.5pt solid ${colors.primary}; }
    h1, h2, .brand { color: ${colors.primary}; font-weight: 700; }
    h1 { margin: 0; font-size: 17pt; }
    h2 { margin: 14pt 0 4pt; font-size: 11pt; break-after: avoid; }
    p { margin: 6pt 0 0; }
    header p { margin: 0; font-size: 11pt; }
    .brand { float: right; font-size: 17pt; }
    table { width: 100%; border-collapse: collapse; }
    thead { display: table-header-group; }
    tr { break-inside: avoid; }
    th, td { padding: 2.5pt 0; text-align: left; vertical-align: top; font-weight: 400; }
    .amount { padding-left: 8pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .note { font-size: 8pt; color: ${colors.textSecondary}; }
    .parties { margin-top: 8pt; table-layout: fixed; }
    .parties th { width: 38mm; color: ${colors.textSecondary}; }
    .parties td { font-weight: 700; overflow-wrap: break-word; unicode-bidi: isolate; }
    .totals { display: flex; gap: 8mm; }
    .totals section { flex: 1; }
    .totals tr, .operations tr { border-bottom: 0.5pt solid ${colors.divider}; }
    .totals .amount { font-weight: 700; }
    .operations th { font-weight: 700; border-bottom: 1pt solid ${colors.primary}; }
    .operations .compact { padding-right: 8pt; white-space: nowrap; width: 1%; }
    .operations .amount { width: 20mm; }
    .operations .closing { break-before: avoid; border-bottom: none; }
    .closing td { padding-top: 8pt; font-weight: 700; }
    .excluded .amount { color: ${colors.textSecondary}; }
    .failed .amount { text-decoration: line-through; }
  `;
}
