import { IMAGE_PLACEHOLDER } from '@/constants/question';

import { convertScript } from '../text/convertScript';
import { findChild, findChildren, getChildValue, type XmlElement } from './xml';

/** `12`, `0.5`, `x` or `(a+b)`: an operand that needs no added parentheses. */
const SIMPLE_OPERAND = /^([\d.]+|.|\([^()]*\))$/;

function convertChild(parent: XmlElement, name: string): string {
  const child = findChild(parent, name);
  return child ? convertElement(child) : '';
}

function convertOperand(parent: XmlElement, name: string): string {
  const text = convertChild(parent, name);
  return SIMPLE_OPERAND.test(text) ? text : `(${text})`;
}

function convertDelimiters(element: XmlElement): string {
  const properties = findChild(element, 'dPr');
  const content = findChildren(element, 'e')
    .map(convertElement)
    .join(getChildValue(properties, 'sepChr') ?? '|');
  return (
    (getChildValue(properties, 'begChr') ?? '(') + content + (getChildValue(properties, 'endChr') ?? ')')
  );
}

/** A fraction or root next to another term is parenthesized, so that 2½ does not become `21/2`. */
function convertSequence(parent: XmlElement): string {
  const terms = parent.children.filter(({ name }) => !name.endsWith('Pr') && name !== 'del');
  return terms
    .map((term, index) => {
      const isAmbiguous =
        (term.name === 'f' && terms.length > 1) || (term.name === 'rad' && index < terms.length - 1);
      return isAmbiguous ? `(${convertElement(term)})` : convertElement(term);
    })
    .join('');
}

function convertScripts(element: XmlElement): string {
  const base = findChild(element, 'e');
  const isCompoundBase = findChild(base, 'f') ?? findChild(base, 'rad') ?? findChild(base, 'sSup');
  return (
    (isCompoundBase ? convertOperand(element, 'e') : convertChild(element, 'e')) +
    convertScript(convertChild(element, 'sub'), 'subscript') +
    convertScript(convertChild(element, 'sup'), 'superscript')
  );
}

function convertElement(element: XmlElement): string {
  switch (element.name) {
    case 't':
      return element.text;
    case 'f':
      if (getChildValue(findChild(element, 'fPr'), 'type') === 'noBar') return IMAGE_PLACEHOLDER;
      return `${convertOperand(element, 'num')}/${convertOperand(element, 'den')}`;
    case 'rad':
      return `${convertScript(convertChild(element, 'deg'), 'superscript')}√${convertOperand(element, 'e')}`;
    case 'sSub':
    case 'sSup':
    case 'sSubSup':
      return convertScripts(element);
    case 'd':
      return convertDelimiters(element);
    case 'func':
      return `${convertChild(element, 'fName')} ${convertOperand(element, 'e')}`;
    default:
      // Every other construct with an operand is two-dimensional: a sum, a matrix row, a limit, an accent.
      return findChild(element, 'e') ? IMAGE_PLACEHOLDER : convertSequence(element);
  }
}

/** Writes an `m:oMath` element on one line, or returns IMAGE_PLACEHOLDER if a part of it has no such form. */
export function convertEquation(equation: XmlElement): string {
  const text = convertElement(equation);
  return text.includes(IMAGE_PLACEHOLDER) ? IMAGE_PLACEHOLDER : text;
}
