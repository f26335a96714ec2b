import { OPTION_LETTERS } from '@/constants/question';
import type { SessionPosition } from '@/types/session';

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** 1500 gives '1,500'. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** (1, 'question') gives '1 question'; (1500, 'question') gives '1,500 questions'. */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Null, which means no data, gives a dash. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

/** Gives '700/1,500'. */
export function formatPosition({ questionNumber, questionCount }: SessionPosition): string {
  return `${formatNumber(questionNumber)}/${formatNumber(questionCount)}`;
}

/** A draft can have more options than there are letters. Those are labelled by number. */
export function formatOptionLabel(index: number): string {
  return OPTION_LETTERS[index] ?? String(index + 1);
}
