/** Scales, ticks and paths of a line chart. */

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  ticks: number[];
  /** The width of the plot that belongs to one point. */
  columnWidth: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
  /** Returns the index of the point nearest to `x`. */
  getIndex: (x: number) => number;
}

interface GeometryOptions extends ChartSize {
  pointCount: number;
  /** Every value that must fit on the vertical axis. */
  values: number[];
  formatTick: (value: number) => string;
}

const PADDING = { top: 26, right: 12, bottom: 26 };
const TICK_LABEL_GAP = 10;
const CHARACTER_WIDTH = 7;
const MAX_TICK_INTERVAL_COUNT = 3;
const TICK_STEP_FACTORS = [1, 2, 5, 10];
const MIN_LABEL_DISTANCE = 72;

/** Returns evenly spaced round numbers that enclose `values`. Whole values get whole ticks. */
export function calculateTicks(values: number[]): number[] {
  let min = Math.min(...values);
  let max = Math.max(...values);
  if (min === max) [min, max] = [Math.min(min, 0), max > 0 ? max : 1];

  const minStep = Math.max(
    (max - min) / MAX_TICK_INTERVAL_COUNT,
    values.every(Number.isInteger) ? 1 : 0,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_value, index) => (firstMultiple + index) * step);
}

export function createChartGeometry(options: GeometryOptions): ChartGeometry {
  const { width, height, pointCount, values, formatTick } = options;
  const ticks = calculateTicks(values);
  const minTick = Math.min(...ticks);
  const tickRange = Math.max(...ticks) - minTick;
  const labelWidth = Math.max(...ticks.map((tick) => formatTick(tick).length)) * CHARACTER_WIDTH;
  const plot = {
    left: labelWidth + TICK_LABEL_GAP,
    right: width - PADDING.right,
    top: PADDING.top,
    bottom: height - PADDING.bottom,
  };
  const columnWidth = (plot.right - plot.left) / pointCount;

  return {
    plot,
    ticks,
    columnWidth,
    getX: (index) => plot.left + (index + 0.5) * columnWidth,
    getY: (value) => plot.bottom - ((value - minTick) / tickRange) * (plot.bottom - plot.top),
    getIndex: (x) =>
      Math.min(Math.max(Math.floor((x - plot.left) / columnWidth), 0), pointCount - 1),
  };
}

/** Returns SVG path data that breaks at each null. */
export function createLinePath({ getX, getY }: ChartGeometry, values: (number | null)[]): string {
  return values
    .map((value, index) => {
      const command = typeof values[index - 1] === 'number' ? 'L' : 'M';
      return value === null ? '' : `${command}${getX(index)},${getY(value)}`;
    })
    .join('');
}

/** Returns SVG path data for the area between `createLinePath` and the bottom of the plot. */
export function createAreaPath(
  { plot, getX, getY }: ChartGeometry,
  values: (number | null)[],
): string {
  return values
    .map((value, index) => {
      if (value === null) return '';
      const start = typeof values[index - 1] === 'number' ? '' : `M${getX(index)},${plot.bottom}`;
      const end = typeof values[index + 1] === 'number' ? '' : `V${plot.bottom}Z`;
      return `${start}L${getX(index)},${getY(value)}${end}`;
    })
    .join('');
}

/** Returns SVG path data that is level across each point's column. */
export function createStepPath(
  { plot, columnWidth, getY }: ChartGeometry,
  values: number[],
): string {
  return values
    .map((value, index) => `${index === 0 ? `M${plot.left},` : 'V'}${getY(value)}h${columnWidth}`)
    .join('');
}

/** Returns how many points apart the labels of the horizontal axis must be not to overlap. */
export function getLabelInterval({ columnWidth }: ChartGeometry): number {
  return Math.ceil(MIN_LABEL_DISTANCE / columnWidth);
}
