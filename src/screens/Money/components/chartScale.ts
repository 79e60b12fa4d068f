const TARGET_INTERVAL_COUNT = 3;

export interface ChartScale {
  /** Round values, highest first, that include zero and enclose the data. */
  ticks: number[];
  /** Returns the distance of `value` from the top of the plot. */
  getOffset(value: number): number;
}

/** Returns the smallest step of 1, 2 or 5 times a power of ten that is at least `minimumStep`. */
function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return (
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10)
  );
}

export function createChartScale(values: number[], height: number): ChartScale {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(1, ...values);
  const step = getRoundStep(
    Math.max(1, (maximum - minimum) / TARGET_INTERVAL_COUNT),
  );
  const top = Math.ceil(maximum / step) * step;
  const span = top - Math.floor(minimum / step) * step;
  return {
    ticks: Array.from(
      { length: span / step + 1 },
      (_, index) => top - index * step,
    ),
    getOffset: value => ((top - value) / span) * height,
  };
}
