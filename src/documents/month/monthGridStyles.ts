import { LIGHT_COLORS } from '../../ui/colors';
import { renderHtml } from '../pdf/renderHtml';

export const WEEKDAY_ROW_HEIGHT = 20;
export const ROW_GAP = 4;
/** The day number, the parent's name and the handover time. */
export const MIN_ROW_HEIGHT = 60;
export const HOLIDAY_HEIGHT = 20;
export const MAX_ROW_HEIGHT = 150;
export const VISIT_HEIGHT = 29;

const { surface, surfaceMuted, text, textMuted } = LIGHT_COLORS;

export const MONTH_GRID_STYLES = renderHtml`
.weekdays { display: flex; height: ${WEEKDAY_ROW_HEIGHT}px; font-size: 11px; font-weight: 600; }
.weekdays span { flex: 1; padding-left: 10px; }
.weekdays, .week { position: relative; margin-left: 20px; }
.week { margin-bottom: ${ROW_GAP}px; }
.week-number, .weekdays .week-number { position: absolute; left: -30px; width: 24px; padding: 0; font-size: 10px; text-align: right; }
.week .week-number { top: 9px; }
.band-slot { position: absolute; top: 0; bottom: 0; }
.band { position: absolute; top: 0; right: 0; bottom: 0; left: 0; display: flex; overflow: hidden; border-radius: 2px; }
.stay-start { left: 2px; border-top-left-radius: 14px; border-bottom-left-radius: 14px; }
.stay-end { right: 2px; border-top-right-radius: 14px; border-bottom-right-radius: 14px; }
.day { position: relative; flex: 1; min-width: 0; padding: 7px 4px 0 9px; }
.day + .day { border-left: 1px solid ${surface}; }
.parent-none { background: ${surfaceMuted}; }
.faded { color: ${textMuted}; }
.day-number { font-size: 17px; font-weight: 700; line-height: 20px; }
.faded .day-number { font-weight: 400; }
.day .dot { position: absolute; top: 11px; right: 9px; }
.band-label { position: absolute; top: 28px; right: 3px; left: 9px; font-size: 11px; font-weight: 600; line-height: 14px; }
.handover-time { display: block; font-size: 9px; font-weight: 400; line-height: 12px; }
.visits { position: absolute; right: 3px; bottom: 4px; left: 3px; }
.has-holiday .visits { bottom: 23px; }
.visit { height: ${VISIT_HEIGHT - 2}px; margin-top: 2px; padding: 2px 0 0 4px; border: 1px solid ${surface}; border-radius: 8px; color: ${text}; font-size: 9px; line-height: 11px; }
.visit b { display: block; }
.visit-times { font-size: 8.5px; letter-spacing: -0.2px; white-space: nowrap; }
.holiday-slot { position: absolute; bottom: 5px; padding: 0 4px; }
.holiday { padding: 0 5px; border-radius: 8px; background: ${surface}; font-size: 10px; font-weight: 600; line-height: 16px; }
.visit-symbol { width: 16px; height: 11px; border: 1px solid ${textMuted}; border-radius: 4px; }
`;
