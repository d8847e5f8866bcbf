/** A cell of either format as the text that its writer saw. */
export function cleanCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return (
    String(cell ?? '')
      .replace(/\r\n?/g, '\n')
      .replace(/[\u00a0\u202f]/g, ' ')
      .replace(/[\u200b\ufeff]/g, '')
      .trim()
      // The two ways in which exports keep a spreadsheet from reading text as a number or formula.
      .replace(/^="(.*)"$/, '$1')
      .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '')
      .normalize('NFC')
  );
}
