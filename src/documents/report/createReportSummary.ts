import { getTimestampDate } from '../../domain/dates/timestamp';
import { PARENT_SLOTS, type ParentSlot } from '../../domain/family/parentSlot';
import type { ResolvedDay } from '../../domain/schedule/types';
import { countAssumedNights } from '../../domain/totals/countAssumedNights';
import { countDeviationDays } from '../../domain/totals/countDeviationDays';
import { countNights } from '../../domain/totals/countNights';
import { getPercentages } from '../../domain/totals/getPercentages';
import { LIGHT_COLORS } from '../../ui/colors';
import { getParentNames } from '../getParentNames';
import { MIN_CONTENT_WIDTH } from '../pdf/pageMetrics';
import { createSection, type Block, type Section } from '../pdf/paginateSections';
import { renderHtml, type Html } from '../pdf/renderHtml';
import { splitLines } from '../pdf/splitLines';
import type { DocumentSource } from '../types';
import { createParagraph } from './createParagraph';

const CARD_GAP = 12;
const CARD_PADDING = 16;
const NAME_FONT_SIZE = 14;
const NAME_LINE_HEIGHT = 18;
/** A card without its name. */
const CARD_HEIGHT = 126;

export const SUMMARY_STYLES = renderHtml`
.cards { display: flex; justify-content: space-between; padding-top: 6px; }
.card { width: calc(50% - ${CARD_GAP / 2}px); display: flex; flex-direction: column; overflow: hidden; border-radius: 14px; background: ${LIGHT_COLORS.background}; }
.card-top { flex: 1; display: flex; flex-direction: column; justify-content: space-between; padding: 12px ${CARD_PADDING}px 10px; }
.card-name { font-size: ${NAME_FONT_SIZE}px; line-height: ${NAME_LINE_HEIGHT}px; }
.card-nights { display: flex; align-items: baseline; justify-content: space-between; height: 36px; font-size: 16px; line-height: 36px; }
.card-nights b { font-size: 26px; letter-spacing: -0.4px; }
.card-rows { padding: 9px ${CARD_PADDING}px; }
.card-rows p { display: flex; justify-content: space-between; font-size: 11px; line-height: 22px; }
.net { font-weight: 700; }
.remark { color: ${LIGHT_COLORS.textMuted}; }
`;

function renderCard(slot: ParentSlot, days: ResolvedDay[], source: DocumentSource): Html {
  const { t, formatPercent } = source.localization;
  const { planned, effective } = countNights(days);
  return renderHtml`
    <div class="card">
      <div class="card-top parent-${slot}">
        <b class="card-name">${getParentNames(source.parents)[slot]}</b>
        <p class="card-nights">
          <b>${t('common.nights', { count: effective[slot] })}</b>
          <span>${formatPercent(getPercentages(effective)[slot])}</span>
        </p>
      </div>
      <div class="card-rows">
        <p>
          <span class="muted">${t('documents.report.planned')}</span>
          <b>${t('common.nights', { count: planned[slot] })} · ${formatPercent(getPercentages(planned)[slot])}</b>
        </p>
        <p>
          <span class="muted">${t('documents.report.deviationDays')}</span>
          <b>${t('common.days', { count: countDeviationDays(days)[slot] })}</b>
        </p>
      </div>
    </div>`;
}

function createCards(days: ResolvedDay[], source: DocumentSource): Block {
  const nameWidth = (MIN_CONTENT_WIDTH - CARD_GAP) / 2 - 2 * CARD_PADDING;
  const nameLineCounts = Object.values(getParentNames(source.parents)).map(
    (name) => splitLines(name, nameWidth, NAME_FONT_SIZE).length,
  );
  return {
    height: CARD_HEIGHT + Math.max(...nameLineCounts) * NAME_LINE_HEIGHT,
    html: renderHtml`<div class="cards">${PARENT_SLOTS.map((slot) => renderCard(slot, days, source))}</div>`,
  };
}

function describeNetDifference(
  days: ResolvedDay[],
  { parents, localization: { t } }: DocumentSource,
): string {
  const { net } = countDeviationDays(days);
  if (net === 0) return t('documents.report.netEven');
  const name = getParentNames(parents)[net > 0 ? 'A' : 'B'];
  return t('documents.report.net', { name, count: Math.abs(net) });
}

function listBeforePlanNotices(days: ResolvedDay[], source: DocumentSource): Block[] {
  const { t, formatDate } = source.localization;
  const today = getTimestampDate(source.createdAt);
  const { beforePlanCount: count, planStartDate } = countAssumedNights(source.plan, days, today);
  if (count === 0) return [];
  const date = formatDate(planStartDate, 'date');
  return [createParagraph(t('statistics.beforePlan', { count, date }), 'notice')];
}

/** Each parent's totals for `days`, and how they are counted. */
export function createReportSummary(days: ResolvedDay[], source: DocumentSource): Section {
  return createSection([
    createCards(days, source),
    createParagraph(describeNetDifference(days, source), 'net'),
    ...listBeforePlanNotices(days, source),
    createParagraph(source.localization.t('documents.report.method'), 'remark'),
  ]);
}
