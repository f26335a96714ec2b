import JSZip from 'jszip';

import { createParagraphXml } from './wordXml';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const NAMESPACES = Object.entries({
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
  r: `${SCHEMAS}/officeDocument/2006/relationships`,
  m: `${SCHEMAS}/officeDocument/2006/math`,
  mc: `${SCHEMAS}/markup-compatibility/2006`,
  wp: `${SCHEMAS}/drawingml/2006/wordprocessingDrawing`,
  a: `${SCHEMAS}/drawingml/2006/main`,
  pic: `${SCHEMAS}/drawingml/2006/picture`,
  w14: 'http://schemas.microsoft.com/office/word/2010/wordml',
  wps: 'http://schemas.microsoft.com/office/word/2010/wordprocessingShape',
  v: 'urn:schemas-microsoft-com:vml',
  o: 'urn:schemas-microsoft-com:office:office',
})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

/** A fixed date makes the bytes reproducible, which the seeded mutation tests need. */
const ENTRY_DATE = new Date('2020-01-01T00:00:00Z');

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGOw6QkAAAIgARkvcGELAAAAAElFTkSuQmCC',
  'base64',
);

/** The XML inside `w:body`, `w:styles` and `w:numbering`. */
export interface DocxContent {
  body: string;
  styles?: string;
  numbering?: string;
}

export function createRelationshipsXml(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function createPartXml(rootName: string, content: string): string {
  return `${XML_DECLARATION}<w:${rootName} ${NAMESPACES}>${content}</w:${rootName}>`;
}

/** Returns the text of each XML part of a .docx package, by path. */
export function createDocxParts({ body, styles = '', numbering = '' }: DocxContent): Record<string, string> {
  return {
    '[Content_Types].xml':
      `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      '<Default Extension="png" ContentType="image/png"/>' +
      `<Override PartName="/word/document.xml" ContentType="${CONTENT_TYPE_PREFIX}.document.main+xml"/>` +
      `<Override PartName="/word/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>` +
      `<Override PartName="/word/numbering.xml" ContentType="${CONTENT_TYPE_PREFIX}.numbering+xml"/>` +
      '</Types>',
    '_rels/.rels': createRelationshipsXml({ officeDocument: 'word/document.xml' }),
    'word/document.xml': createPartXml('document', `<w:body>${body}</w:body>`),
    'word/_rels/document.xml.rels': createRelationshipsXml({
      styles: 'styles.xml',
      numbering: 'numbering.xml',
      image: 'media/image.png',
    }),
    'word/styles.xml': createPartXml('styles', styles),
    'word/numbering.xml': createPartXml('numbering', numbering),
  };
}

export function buildZip(contentsByPath: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, content, { date: ENTRY_DATE, createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export function buildDocxFromXml(content: DocxContent): Promise<Uint8Array> {
  return buildZip({ ...createDocxParts(content), 'word/media/image.png': ONE_PIXEL_PNG });
}

/** Builds a .docx with one plain paragraph for each line. */
export function buildDocx(lines: string[]): Promise<Uint8Array> {
  return buildDocxFromXml({ body: lines.map((line) => createParagraphXml(line)).join('') });
}
