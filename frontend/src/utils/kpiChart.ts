/** Draws a KPI's line chart as SVG markup, which the dashboard and the PDF report both show. */

import escapeHtml from 'escape-html';

import type { KpiTrend } from '../api';
import type { Theme } from '../styles/theme';
import {
  createAreaPath,
  createChartGeometry,
  createLinePath,
  createStepPath,
  getLabelInterval,
} from './chartGeometry';
import type { ChartGeometry, ChartSize } from './chartGeometry';
import type { NumberFormatter } from './formatters';
import { formatShortPeriod, getPointTone } from './kpiDisplay';

interface KpiChartOptions extends ChartSize {
  theme: Theme;
  formatNumber: NumberFormatter;
  selectedIndex?: number;
}

type Attributes = Record<string, string | number>;

const AREA_OPACITY = 0.28;
const MAX_POINT_RADIUS = 4.5;
const MAX_HIGHLIGHT_WIDTH = 24;

function renderElement(name: string, attributes: Attributes, content = ''): string {
  const attributeTexts = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${attributeTexts.join(' ')}>${content}</${name}>`;
}

function renderText(text: string, { colors }: Theme, attributes: Attributes): string {
  const font = { 'font-family': 'System', 'font-size': 12, fill: colors.textSecondary };
  return renderElement('text', { ...font, ...attributes }, escapeHtml(text));
}

/** A period without a value takes the target of the next value, else the KPI's current target. */
function listTargets({ kpi, points }: KpiTrend): number[] {
  return points.map(
    (_point, index) =>
      points.slice(index).find(({ result }) => result)?.result?.target ?? kpi.target,
  );
}

function renderValueAxis(
  { plot, ticks, getY }: ChartGeometry,
  { theme, formatNumber }: KpiChartOptions,
): string[] {
  return ticks.flatMap((tick) => [
    renderElement('path', {
      d: `M${plot.left},${getY(tick)}H${plot.right}`,
      stroke: theme.colors.border,
    }),
    renderText(formatNumber(tick), theme, {
      x: plot.left - 8,
      y: getY(tick) + 4,
      'text-anchor': 'end',
    }),
  ]);
}

function renderPeriodAxis(
  { kpi, points }: KpiTrend,
  geometry: ChartGeometry,
  { theme, width }: KpiChartOptions,
): string[] {
  const labelInterval = getLabelInterval(geometry);
  // Half of the widest label, so that the last one is not clipped.
  const maxX = width - 28;
  return points.map(({ periodStart }, index) =>
    (points.length - 1 - index) % labelInterval === 0
      ? renderText(formatShortPeriod(kpi.period, periodStart), theme, {
          x: Math.min(geometry.getX(index), maxX),
          y: geometry.plot.bottom + 20,
          'text-anchor': 'middle',
        })
      : '',
  );
}

function renderTargetLine(targets: number[], geometry: ChartGeometry, theme: Theme): string[] {
  const { right } = geometry.plot;
  const dashedLine = {
    fill: 'none',
    stroke: theme.colors.textSecondary,
    'stroke-width': 1.5,
    'stroke-dasharray': '5 4',
  };
  return [
    renderElement('path', { ...dashedLine, d: createStepPath(geometry, targets) }),
    renderElement('path', { ...dashedLine, d: `M${right - 66},8h23` }),
    renderText('Target', theme, { x: right, y: 12, 'text-anchor': 'end' }),
  ];
}

function listValues({ points }: KpiTrend): (number | null)[] {
  return points.map(({ result }) => result?.value ?? null);
}

function renderArea(trend: KpiTrend, geometry: ChartGeometry, { tones }: Theme): string[] {
  const path = createAreaPath(geometry, listValues(trend));
  if (!path) return [];
  const stops = [AREA_OPACITY, 0].map((opacity, offset) =>
    renderElement('stop', { offset, 'stop-color': tones.accent.text, 'stop-opacity': opacity }),
  );
  const gradient = { id: 'area', x1: 0, y1: 0, x2: 0, y2: 1 };
  return [
    renderElement('defs', {}, renderElement('linearGradient', gradient, stops.join(''))),
    renderElement('path', { d: path, fill: 'url(#area)' }),
  ];
}

function renderValues(
  trend: KpiTrend,
  geometry: ChartGeometry,
  { colors, tones }: Theme,
): string[] {
  const radius = Math.min(MAX_POINT_RADIUS, 1 + geometry.columnWidth / 4);
  const line = renderElement('path', {
    d: createLinePath(geometry, listValues(trend)),
    fill: 'none',
    stroke: tones.accent.text,
    'stroke-width': radius / 2,
    'stroke-linejoin': 'round',
  });
  const markers = trend.points.flatMap((point, index) =>
    point.result
      ? renderElement('circle', {
          cx: geometry.getX(index),
          cy: geometry.getY(point.result.value),
          r: radius,
          fill: tones[getPointTone(point)].solid,
          stroke: colors.card,
          'stroke-width': radius / 4,
        })
      : [],
  );
  return markers.length > 0 ? [line, ...markers] : [];
}

function renderHighlight(
  { plot, columnWidth, getX }: ChartGeometry,
  { theme, selectedIndex = -1 }: KpiChartOptions,
): string {
  if (selectedIndex < 0) return '';
  const width = Math.min(columnWidth, MAX_HIGHLIGHT_WIDTH);
  return renderElement('rect', {
    x: getX(selectedIndex) - width / 2,
    y: plot.top - 8,
    width,
    height: plot.bottom - plot.top + 14,
    rx: 6,
    fill: theme.tones.accent.text,
    'fill-opacity': 0.16,
  });
}

export function renderKpiChart(
  trend: KpiTrend,
  options: KpiChartOptions,
): { markup: string; geometry: ChartGeometry } {
  const { width, height, theme, formatNumber } = options;
  const targets = listTargets(trend);
  const geometry = createChartGeometry({
    width,
    height,
    pointCount: trend.points.length,
    values: [...targets, ...trend.points.flatMap(({ result }) => result?.value ?? [])],
    formatTick: formatNumber,
  });
  const elements = [
    renderHighlight(geometry, options),
    ...renderValueAxis(geometry, options),
    ...renderPeriodAxis(trend, geometry, options),
    ...renderArea(trend, geometry, theme),
    ...renderTargetLine(targets, geometry, theme),
    ...renderValues(trend, geometry, theme),
  ];
  const markup = renderElement('svg', { viewBox: `0 0 ${width} ${height}` }, elements.join(''));
  return { markup, geometry };
}
