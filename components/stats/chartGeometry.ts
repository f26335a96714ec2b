export const CHART_HEIGHT = 128;
export const PLOT_LEFT = 40;
const PLOT_RIGHT_MARGIN = 3;
const PLOT_TOP = 10;
const PLOT_BOTTOM = CHART_HEIGHT - 24;

/** Each is even, so that the middle grid line is a whole number too. */
const AXIS_MULTIPLIERS = [4, 6, 10, 20];

export interface ChartScale {
  /** The horizontal space of one day. */
  dayWidth: number;
  getCenterX(dayIndex: number): number;
  getY(value: number): number;
  getNearestDayIndex(x: number): number;
}

export function createChartScale(width: number, dayCount: number, axisMaximum: number): ChartScale {
  const dayWidth = Math.max(0, width - PLOT_LEFT - PLOT_RIGHT_MARGIN) / dayCount;
  return {
    dayWidth,
    getCenterX: (dayIndex) => PLOT_LEFT + (dayIndex + 0.5) * dayWidth,
    getY: (value) => PLOT_BOTTOM - (value / axisMaximum) * (PLOT_BOTTOM - PLOT_TOP),
    getNearestDayIndex: (x) => clampDayIndex(Math.floor((x - PLOT_LEFT) / dayWidth), dayCount),
  };
}

export function clampDayIndex(dayIndex: number, dayCount: number): number {
  return Math.max(0, Math.min(dayCount - 1, dayIndex));
}

/** Returns the smallest round number (4, 6, 10, 20, 40, 60, 100, ...) that is at least largestValue. */
export function getAxisMaximum(largestValue: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const multiplier = AXIS_MULTIPLIERS.find((candidate) => candidate * magnitude >= largestValue);
    if (multiplier) return multiplier * magnitude;
  }
}
