import {
  createListLabeler,
  LIST_LEVEL_COUNT,
  type ListInstance,
  type ListLevel,
} from '../lists/createListLabeler';
import { memoize } from '../memoize';
import type { ParagraphFormat } from './parseStyles';
import { findChild, findChildren, getChildInteger, getChildValue, parseOnOff, type XmlElement } from './xml';

interface StyledLevel extends ListLevel {
  /** The paragraph style that selects this level without naming its index. */
  styleId: string | undefined;
}

interface StyledInstance extends ListInstance {
  levels: (StyledLevel | undefined)[];
}

/** Counts one paragraph and returns its list label, or '' if it is not a list item. */
export type ParagraphLabeler = (format: ParagraphFormat) => string;

function parseLevel(level: XmlElement, levelIndex: number): StyledLevel {
  // A custom number format is stored as alternate content, with a standard one as its fallback.
  const formatParent = findChild(findChild(level, 'AlternateContent'), 'Fallback') ?? level;
  const legalElement = findChild(level, 'isLgl');
  return {
    start: getChildInteger(level, 'start') ?? 1,
    numberFormat: getChildValue(formatParent, 'numFmt') ?? 'decimal',
    template: getChildValue(level, 'lvlText') ?? '',
    isLegal: legalElement !== undefined && parseOnOff(legalElement.attributes.val),
    restartLimit: getChildInteger(level, 'lvlRestart') ?? levelIndex,
    styleId: getChildValue(level, 'pStyle'),
  };
}

/** Returns the children with this name, at the indexes that their `w:ilvl` attributes give. */
function indexByLevel(parent: XmlElement | undefined, name: string): (XmlElement | undefined)[] {
  const children = findChildren(parent, name);
  return Array.from({ length: LIST_LEVEL_COUNT }, (_, levelIndex) =>
    children.find(({ attributes }) => Number(attributes.ilvl) === levelIndex),
  );
}

function parseInstances(root: XmlElement | undefined): Map<number, StyledInstance> {
  const lists = new Map<number, XmlElement>();
  const listIdsByStyle = new Map<string | undefined, number>();
  for (const list of findChildren(root, 'abstractNum')) {
    const listId = Number(list.attributes.abstractNumId);
    const listStyleId = getChildValue(list, 'styleLink');
    lists.set(listId, list);
    if (listStyleId) listIdsByStyle.set(listStyleId, listId);
  }
  const getListLevels = memoize((listId: number) =>
    indexByLevel(lists.get(listId), 'lvl').map((level, index) => level && parseLevel(level, index)),
  );

  const instances = new Map<number, StyledInstance>();
  for (const instance of findChildren(root, 'num')) {
    const namedListId = getChildInteger(instance, 'abstractNumId');
    if (namedListId === undefined) continue;
    // A list that uses a list style has no levels. They are in the list that defines the style.
    const listId = listIdsByStyle.get(getChildValue(lists.get(namedListId), 'numStyleLink')) ?? namedListId;
    const overrides = indexByLevel(instance, 'lvlOverride');
    instances.set(Number(instance.attributes.numId), {
      listId,
      levels: getListLevels(listId).map((level, index) => {
        const overridingLevel = findChild(overrides[index], 'lvl');
        return overridingLevel ? parseLevel(overridingLevel, index) : level;
      }),
      startOverrides: overrides.map((override) => getChildInteger(override, 'startOverride')),
    });
  }
  return instances;
}

/** root is the `w:numbering` element, if the document has one. */
export function parseNumbering(root: XmlElement | undefined): ParagraphLabeler {
  const instances = parseInstances(root);
  const getNextLabel = createListLabeler(instances);

  function findStyleLevelIndex(instanceId: number, styleId: string | undefined): number {
    const levels = instances.get(instanceId)?.levels ?? [];
    return styleId === undefined
      ? 0
      : Math.max(
          0,
          levels.findIndex((level) => level?.styleId === styleId),
        );
  }

  return ({ listInstanceId, listLevelIndex, styleId }) =>
    listInstanceId
      ? getNextLabel(listInstanceId, listLevelIndex ?? findStyleLevelIndex(listInstanceId, styleId))
      : '';
}
