/** Builders of WordprocessingML fragments. A properties parameter is the XML inside `w:rPr` or `w:pPr`. */

function escapeXml(text: string): string {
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

export const REVISION_ATTRIBUTES = 'w:id="1" w:author="Editor" w:date="2020-01-01T00:00:00Z"';

export function createLevelXml(
  levelIndex: number,
  numberFormat: string,
  template: string,
  start = 1,
  properties = '',
): string {
  return `<w:lvl w:ilvl="${levelIndex}"><w:start w:val="${start}"/><w:numFmt w:val="${numberFormat}"/>${properties}<w:lvlText w:val="${template}"/></w:lvl>`;
}

export function createInstanceXml(instanceId: number, listId: number, overrides = ''): string {
  return `<w:num w:numId="${instanceId}"><w:abstractNumId w:val="${listId}"/>${overrides}</w:num>`;
}

/** lists holds the children of each list. The list at index, and its one instance, get the id index + 1. */
export function createNumberingXml(lists: string[][]): string {
  const definitions = lists.map(
    (children, index) => `<w:abstractNum w:abstractNumId="${index + 1}">${children.join('')}</w:abstractNum>`,
  );
  return definitions.join('') + lists.map((_, index) => createInstanceXml(index + 1, index + 1)).join('');
}

export function createListItemXml(
  content: string | string[],
  instanceId: number,
  levelIndex = 0,
  properties = '',
): string {
  return createParagraphXml(
    content,
    `<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="${instanceId}"/></w:numPr>${properties}`,
  );
}

export function createFieldMarkXml(type: 'begin' | 'separate' | 'end'): string {
  return `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
}

export function createFieldXml(code: string, resultXml = ''): string {
  const codeXml = `<w:r><w:instrText xml:space="preserve"> ${escapeXml(code)} </w:instrText></w:r>`;
  return (
    createFieldMarkXml('begin') +
    codeXml +
    (resultXml && createFieldMarkXml('separate') + resultXml) +
    createFieldMarkXml('end')
  );
}

/** A run with the picture that buildDocxFromXml puts in every package. */
export function createPictureXml(placement: 'inline' | 'anchor'): string {
  const extent = 'cx="1440000" cy="1440000"';
  const picture =
    '<pic:pic><pic:nvPicPr><pic:cNvPr id="1" name="Picture"/><pic:cNvPicPr/></pic:nvPicPr>' +
    '<pic:blipFill><a:blip r:embed="image"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>' +
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm><a:prstGeom prst="rect"/></pic:spPr></pic:pic>`;
  return (
    `<w:r><w:drawing><wp:${placement}><wp:extent ${extent}/><wp:docPr id="1" name="Picture"/><a:graphic>` +
    `<a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/picture">${picture}</a:graphicData>` +
    `</a:graphic></wp:${placement}></w:drawing></w:r>`
  );
}

/** A run with a text box as Word stores it: once as DrawingML and once more as a VML fallback. */
export function createTextBoxXml(paragraphsXml: string): string {
  const content = `<w:txbxContent>${paragraphsXml}</w:txbxContent>`;
  return (
    '<w:r><mc:AlternateContent><mc:Choice Requires="wps"><w:drawing><wp:anchor><wp:extent cx="900000" cy="400000"/>' +
    '<wp:docPr id="2" name="Text box"/><a:graphic>' +
    '<a:graphicData uri="http://schemas.microsoft.com/office/word/2010/wordprocessingShape"><wps:wsp>' +
    `<wps:cNvSpPr txBox="1"/><wps:spPr><a:prstGeom prst="rect"/></wps:spPr><wps:txbx>${content}</wps:txbx>` +
    '<wps:bodyPr/></wps:wsp></a:graphicData></a:graphic></wp:anchor></w:drawing></mc:Choice>' +
    `<mc:Fallback><w:pict><v:shape><v:textbox>${content}</v:textbox></v:shape></w:pict></mc:Fallback>` +
    '</mc:AlternateContent></w:r>'
  );
}
