/** Builders of WordprocessingML fragments. A properties parameter is the XML inside `w:rPr` or `w:pPr`. */

export function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function createRunXml(text: string, properties = ''): string {
  return `<w:r>${properties && `<w:rPr>${properties}</w:rPr>`}<w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;
}

/** content is plain text, or the XML of the paragraph's children. */
export function createParagraphXml(content: string | string[], properties = ''): string {
  const children = typeof content === 'string' ? createRunXml(content) : content.join('');
  return `<w:p>${properties && `<w:pPr>${properties}</w:pPr>`}${children}</w:p>`;
}

/** rows holds the XML content of each cell. */
export function createTableXml(rows: string[][]): string {
  const createCellXml = (cell: string): string =>
    `<w:tc><w:tcPr><w:tcW w:w="400" w:type="dxa"/></w:tcPr>${cell}</w:tc>`;
  const grid = '<w:gridCol w:w="400"/>'.repeat(rows[0].length);
  const rowsXml = rows.map((cells) => `<w:tr>${cells.map(createCellXml).join('')}</w:tr>`).join('');
  return `<w:tbl><w:tblGrid>${grid}</w:tblGrid>${rowsXml}</w:tbl>`;
}
