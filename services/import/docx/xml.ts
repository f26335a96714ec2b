import { XMLParser } from 'fast-xml-parser';

/** Element and attribute names have no namespace prefix, so strict and transitional OOXML read alike. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** The text directly inside the element. */
  text: string;
}

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

/** A node of the parser's ordered output: its first key is the element name, or TEXT_KEY. */
type OrderedNode = { [name: string]: OrderedNode[] } & {
  [ATTRIBUTES_KEY]?: XmlElement['attributes'];
  [TEXT_KEY]?: string;
};

/** Allows about 80 nested tables, and keeps recursion over the elements within the call stack. */
export const MAX_XML_DEPTH = 256;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  maxNestedTags: MAX_XML_DEPTH,
  // The defaults turn `007` into a number and drop the spaces between runs.
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  // Skips building a path string for every node.
  jPath: false,
});

function createElement(name: string, attributes: XmlElement['attributes'], nodes: OrderedNode[]): XmlElement {
  const element: XmlElement = { name, attributes, children: [], text: '' };
  for (const node of nodes) {
    const key = Object.keys(node)[0];
    if (key === TEXT_KEY) element.text += node[TEXT_KEY];
    else element.children.push(createElement(key, node[ATTRIBUTES_KEY] ?? {}, node[key]));
  }
  return element;
}

/** Returns the root element of xml. */
export function parseXml(xml: string): XmlElement {
  return createElement('', {}, parser.parse(xml)).children[0];
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

/** Returns `x` for a child `<w:name w:val="x"/>`. */
export function getChildValue(parent: XmlElement | undefined, name: string): string | undefined {
  return findChild(parent, name)?.attributes.val;
}

export function getChildInteger(parent: XmlElement | undefined, name: string): number | undefined {
  const value = parseInt(getChildValue(parent, name) ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

/** Parses an OOXML on/off value. An element with no value, such as `<w:b/>`, is on. */
export function parseOnOff(value = 'on'): boolean {
  return value === 'on' || value === '1' || value === 'true';
}
