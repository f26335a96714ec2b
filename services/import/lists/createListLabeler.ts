import { formatListNumber } from './formatListNumber';

export const LIST_LEVEL_COUNT = 9;

/** A template is repeated for every list item, so a longer one is cut to bound the size of the text. */
const MAX_TEMPLATE_LENGTH = 64;

/** Replaces every bullet glyph. Most are private-use characters, and Word's `o` would read as a letter. */
const BULLET = '•';

export interface ListLevel {
  start: number;
  /** An ST_NumberFormat name such as 'decimal', 'upperLetter' or 'bullet'. */
  numberFormat: string;
  /** The label, in which %1 to %9 stand for the counters of levels 0 to 8: `%1.%2)`. */
  template: string;
  /** Shows the counters of all levels in decimal. */
  isLegal: boolean;
  /** An item at a level index below restartLimit restarts this level. 0 means never. */
  restartLimit: number;
}

/** What a paragraph refers to. Instances with the same listId continue one another's numbers. */
export interface ListInstance {
  listId: number;
  levels: (ListLevel | undefined)[];
  /** By level index, the number of this instance's first item at that level. */
  startOverrides: (number | undefined)[];
}

/** Counts one item and returns its label, or '' if instanceId and levelIndex name no list level. */
export type ListLabeler = (instanceId: number, levelIndex: number) => string;

type Counters = (number | undefined)[];

function formatLabel(level: ListLevel, levels: ListInstance['levels'], counters: Counters): string {
  const template = level.template.slice(0, MAX_TEMPLATE_LENGTH).trim();
  if (level.numberFormat === 'bullet' && template.length === 1) return BULLET;
  return template.replace(/%([1-9])/g, (_placeholder, levelNumber: string) => {
    const index = Number(levelNumber) - 1;
    const { start = 1, numberFormat = 'decimal' } = levels[index] ?? {};
    return formatListNumber(counters[index] ?? start, level.isLegal ? 'decimal' : numberFormat);
  });
}

/** Computes automatic numbers, which a document does not store. Call the result in reading order. */
export function createListLabeler(instances: ReadonlyMap<number, ListInstance>): ListLabeler {
  const countersByListId = new Map<number, Counters>();
  const appliedOverrides = new Set<string>();

  return (instanceId, levelIndex) => {
    const instance = instances.get(instanceId);
    const level = instance?.levels[levelIndex];
    if (!instance || !level) return '';

    const counters = countersByListId.get(instance.listId) ?? [];
    countersByListId.set(instance.listId, counters);

    const startOverride = instance.startOverrides[levelIndex];
    const overrideKey = `${instanceId}:${levelIndex}`;
    if (startOverride !== undefined && !appliedOverrides.has(overrideKey)) {
      appliedOverrides.add(overrideKey);
      counters[levelIndex] = undefined;
    }
    const previousValue = counters[levelIndex];
    counters[levelIndex] = previousValue === undefined ? (startOverride ?? level.start) : previousValue + 1;

    instance.levels.forEach((otherLevel, index) => {
      if (!otherLevel) return;
      // Word counts a skipped outer level as begun: 1.1 with no item 1 before it is followed by 2.
      if (index < levelIndex) counters[index] ??= otherLevel.start;
      if (index > levelIndex && levelIndex < otherLevel.restartLimit) counters[index] = undefined;
    });
    return formatLabel(level, instance.levels, counters);
  };
}
