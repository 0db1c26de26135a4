import { buildMonthLayout, getDisplayedHoliday } from '../../domain/calendar/buildMonthLayout';
import { getYearRange } from '../../domain/dates/dateRange';
import { createYearMonth, listMonths } from '../../domain/dates/months';
import { resolveDays } from '../../domain/schedule/resolveDays';
import type { DayResolver, ResolvedDay } from '../../domain/schedule/types';
import { countNights } from '../../domain/totals/countNights';
import { LIGHT_COLORS } from '../../ui/colors';
import { createLegend, DEVIATION_DOT, LEGEND_STYLES, type LegendMark } from '../pdf/createLegend';
import { createPdfFile } from '../pdf/createPdfFile';
import { getBodyHeight, getPaperSize } from '../pdf/pageMetrics';
import { renderHtml, type Html } from '../pdf/renderHtml';
import type { DocumentSource, PdfFile } from '../types';
import { renderMiniMonth } from './renderMiniMonth';

export type YearPdfOptions = { year: number; includeDeviations: boolean };

const MONTH_ROW_COUNT = 4;
const MAX_WEEK_COUNT = 6;
const TITLE_HEIGHT = 20;
const WEEKDAY_ROW_HEIGHT = 14;
const MONTH_GAP = 10;
const WEEK_GAP = 2;

const HOLIDAY_SYMBOL = renderHtml`<span class="holiday-number">24</span>`;

/** Any two palette colors can print as the same gray, so parent B's bands are also outlined. */
function renderYearStyles(gridHeight: number): Html {
  const monthHeight = Math.floor(gridHeight / MONTH_ROW_COUNT);
  const weeksHeight = monthHeight - TITLE_HEIGHT - WEEKDAY_ROW_HEIGHT - MONTH_GAP;
  const weekHeight = Math.floor(weeksHeight / MAX_WEEK_COUNT) - WEEK_GAP;
  return renderHtml`
.year { display: flex; flex-wrap: wrap; justify-content: space-between; }
.mini-month { width: 31.5%; height: ${monthHeight}px; padding-left: 15px; }
h2 { padding-left: 1px; font-size: 14px; line-height: ${TITLE_HEIGHT}px; }
.weekdays { display: flex; font-size: 8px; line-height: ${WEEKDAY_ROW_HEIGHT}px; }
.week { position: relative; display: flex; margin-bottom: ${WEEK_GAP}px; font-size: 11px; line-height: ${weekHeight}px; }
.weekdays span, .week span { position: relative; flex: 1; text-align: center; }
.week-number { position: absolute; left: -17px; width: 13px; font-size: 8px; text-align: right; }
.band-slot { position: absolute; top: 0; bottom: 0; padding: 0 1px; }
.band { height: 100%; border-radius: 6px; }
.parent-B { border: 1px solid ${LIGHT_COLORS.text}; }
.holiday-number { color: ${LIGHT_COLORS.text}; font-weight: 700; text-decoration: underline; }
.week .dot { position: absolute; top: 3px; right: 4px; width: 4px; height: 4px; }
`;
}

function listLegendMarks(
  days: ResolvedDay[],
  { localization: { t } }: DocumentSource,
): LegendMark[] {
  const marks: LegendMark[] = [];
  if (days.some((day) => getDisplayedHoliday(day) !== null)) {
    marks.push({ symbol: HOLIDAY_SYMBOL, label: t('documents.legend.holiday') });
  }
  if (days.some((day) => day.isDeviation)) {
    marks.push({ symbol: DEVIATION_DOT, label: t('documents.legend.deviation') });
  }
  return marks;
}

/** Twelve months on one page. */
export function buildYearPdf(
  source: DocumentSource,
  { year, includeDeviations }: YearPdfOptions,
): PdfFile {
  const { localization } = source;
  const { t, firstWeekday, regionCode } = localization;
  const deviations = includeDeviations ? source.deviations : [];
  const resolveRange: DayResolver = (range) => resolveDays(source.plan, deviations, range);

  const days = resolveRange(getYearRange(year));
  const legend = createLegend(source, countNights(days).effective, listLegendMarks(days, source));
  const months = listMonths(createYearMonth(year, 1), createYearMonth(year, 12)).map((month) =>
    renderMiniMonth(buildMonthLayout(month, firstWeekday, resolveRange), localization),
  );
  const gridHeight = getBodyHeight(getPaperSize(regionCode)) - legend.height;

  return createPdfFile(source, {
    title: t('documents.titles.calendar'),
    bounds: [String(year), String(year)],
    badge: includeDeviations ? null : t('documents.planOnly'),
    styles: [LEGEND_STYLES, renderYearStyles(gridHeight)],
    pages: [
      { heading: String(year), body: renderHtml`<div class="year">${months}</div>${legend.html}` },
    ],
  });
}
