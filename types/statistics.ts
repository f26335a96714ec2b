export interface DailyTotal {
  /** Local date as YYYY-MM-DD. */
  day: string;
  answerCount: number;
  correctCount: number;
}
