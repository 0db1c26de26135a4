import type {
  HolidaySpan,
  MonthBand,
  MonthCell,
  MonthRow,
} from '../../domain/calendar/buildMonthLayout';
import { listWeekdays } from '../../domain/dates/weeks';
import type { Visit } from '../../domain/schedule/types';
import { capitalizeText } from '../../i18n/createFormatter';
import { getParentNames } from '../getParentNames';
import { DEVIATION_DOT } from '../pdf/createLegend';
import { getSpanStyle } from '../pdf/getSpanStyle';
import { type Block } from '../pdf/paginateSections';
import { renderHtml, type Html } from '../pdf/renderHtml';
import type { DocumentSource } from '../types';
import {
  HOLIDAY_HEIGHT,
  MAX_ROW_HEIGHT,
  MIN_ROW_HEIGHT,
  ROW_GAP,
  VISIT_HEIGHT,
  WEEKDAY_ROW_HEIGHT,
} from './monthGridStyles';

const NAME_CHARACTERS_PER_COLUMN = 11;

function renderVisit(visit: Visit, { parents, localization }: DocumentSource): Html {
  const name = getParentNames(parents, NAME_CHARACTERS_PER_COLUMN)[visit.parent];
  return renderHtml`
    <div class="visit parent-${visit.parent}">
      <b class="single-line">${name}</b>
      <span class="visit-times">${localization.formatTimeRange(visit)}</span>
    </div>`;
}

function renderDay({ day, dayOfMonth, isInMonth }: MonthCell, source: DocumentSource): Html {
  const visits = day.visits.map((visit) => renderVisit(visit, source));
  return renderHtml`
    <div class="day parent-${day.effectiveParent ?? 'none'}${!isInMonth && ' faded'}" data-date="${day.date}">
      <div class="day-number">${dayOfMonth}</div>
      ${day.isDeviation && DEVIATION_DOT}
      <div class="visits">${visits}</div>
    </div>`;
}

function renderBandLabel(band: MonthBand, cells: MonthCell[], source: DocumentSource): Html | null {
  const firstDay = cells[0]?.day;
  if (!band.parent || !firstDay) return null;
  const { t, formatTime } = source.localization;
  const names = getParentNames(source.parents, band.columnCount * NAME_CHARACTERS_PER_COLUMN);
  const time = firstDay.isPlannedHandover ? firstDay.handoverTime : null;
  return renderHtml`
    <div class="band-label single-line">
      ${names[band.parent]}
      ${time !== null && renderHtml`<span class="handover-time">${t('documents.fromTime', { time: formatTime(time) })}</span>`}
    </div>`;
}

function renderBand(band: MonthBand, row: MonthRow, source: DocumentSource): Html {
  const cells = row.cells.slice(band.startColumn, band.startColumn + band.columnCount);
  return renderHtml`
    <div class="band-slot" style="${getSpanStyle(band)}">
      <div class="band${band.isStayStart && ' stay-start'}${band.isStayEnd && ' stay-end'}">
        ${cells.map((cell) => renderDay(cell, source))}
        ${renderBandLabel(band, cells, source)}
      </div>
    </div>`;
}

function renderHoliday(span: HolidaySpan, { localization }: DocumentSource): Html {
  return renderHtml`
    <div class="holiday-slot" style="${getSpanStyle(span)}">
      <div class="holiday single-line">${localization.getHolidayName(span.holiday)}</div>
    </div>`;
}

function createRow(row: MonthRow, height: number, source: DocumentSource): Block {
  return {
    height: height + ROW_GAP,
    html: renderHtml`
      <div class="week${row.holidaySpans.length > 0 && ' has-holiday'}" style="height: ${height}px">
        <span class="week-number muted">${row.weekNumber}</span>
        ${row.bands.map((band) => renderBand(band, row, source))}
        ${row.holidaySpans.map((span) => renderHoliday(span, source))}
      </div>`,
  };
}

function createWeekdayRow({ localization }: DocumentSource): Block {
  const { t, firstWeekday, formatWeekday } = localization;
  const labels = listWeekdays(firstWeekday).map(
    (weekday) => renderHtml`<span>${capitalizeText(formatWeekday(weekday, 'short'))}</span>`,
  );
  return {
    height: WEEKDAY_ROW_HEIGHT,
    html: renderHtml`<div class="weekdays muted"><span class="week-number">${t('documents.weekShort')}</span>${labels}</div>`,
  };
}

function getContentHeight({ cells, holidaySpans }: MonthRow): number {
  const visitCount = Math.max(...cells.map((cell) => cell.day.visits.length));
  const holidayHeight = holidaySpans.length > 0 ? HOLIDAY_HEIGHT : 0;
  return MIN_ROW_HEIGHT + visitCount * VISIT_HEIGHT + holidayHeight;
}

/** The largest common row height that fits `availableHeight`. A row with more content exceeds it. */
function findRowHeight(rows: MonthRow[], availableHeight: number): number {
  const contentHeights = rows.map(getContentHeight);
  const getGridHeight = (rowHeight: number): number =>
    contentHeights.reduce(
      (sum, height) => sum + Math.max(height, rowHeight) + ROW_GAP,
      WEEKDAY_ROW_HEIGHT,
    );

  let rowHeight = MAX_ROW_HEIGHT;
  while (rowHeight > MIN_ROW_HEIGHT && getGridHeight(rowHeight) > availableHeight) rowHeight -= 1;
  return rowHeight;
}

export function createMonthGrid(
  rows: MonthRow[],
  availableHeight: number,
  source: DocumentSource,
): Block[] {
  const rowHeight = findRowHeight(rows, availableHeight);
  return [
    createWeekdayRow(source),
    ...rows.map((row) => createRow(row, Math.max(getContentHeight(row), rowHeight), source)),
  ];
}
