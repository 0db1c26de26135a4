import {
  getDisplayedHoliday,
  type MonthCell,
  type MonthLayout,
  type MonthRow,
} from '../../domain/calendar/buildMonthLayout';
import { findRuns } from '../../domain/calendar/findRuns';
import { getMonthParts } from '../../domain/dates/months';
import { listWeekdays } from '../../domain/dates/weeks';
import { capitalizeText } from '../../i18n/createFormatter';
import type { Localization } from '../../i18n/createLocalization';
import { DEVIATION_DOT } from '../pdf/createLegend';
import { getSpanStyle } from '../pdf/getSpanStyle';
import { renderHtml, type Html } from '../pdf/renderHtml';

function renderDay({ day, dayOfMonth, isInMonth }: MonthCell): Html {
  if (!isInMonth) return renderHtml`<span></span>`;
  const isHoliday = getDisplayedHoliday(day) !== null;
  return renderHtml`<span class="${isHoliday && 'holiday-number'}">${dayOfMonth}${day.isDeviation && DEVIATION_DOT}</span>`;
}

function renderRow({ weekNumber, cells }: MonthRow): Html {
  const runs = findRuns(cells, (cell) => (cell.isInMonth ? cell.day.effectiveParent : null));
  const bands = runs.map(({ value: parent, startIndex, length }) => {
    const style = getSpanStyle({ startColumn: startIndex, columnCount: length });
    return (
      parent &&
      renderHtml`<div class="band-slot" style="${style}"><div class="band parent-${parent}"></div></div>`
    );
  });
  return renderHtml`
    <div class="week"><div class="week-number muted">${weekNumber}</div>${bands}${cells.map(renderDay)}</div>`;
}

export function renderMiniMonth({ month, rows }: MonthLayout, localization: Localization): Html {
  const { firstWeekday, formatMonthName, formatWeekday } = localization;
  const weekdays = listWeekdays(firstWeekday).map(
    (weekday) => renderHtml`<span>${formatWeekday(weekday, 'narrow')}</span>`,
  );
  return renderHtml`
    <div class="mini-month">
      <h2>${capitalizeText(formatMonthName(getMonthParts(month).month, 'long'))}</h2>
      <div class="weekdays muted">${weekdays}</div>
      ${rows.map(renderRow)}
    </div>`;
}
