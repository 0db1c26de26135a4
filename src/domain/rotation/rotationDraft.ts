import { type } from 'arktype';
import { toEpochDay } from '../dates/epochDay';
import type { LocalDate, LocalTime } from '../dates/types';
import { getWeekday, getWeekStart, MONDAY } from '../dates/weeks';
import type { ParentSlot } from '../family/parentSlot';
import { listCycleParents } from '../schedule/listCycleParents';
import type { StoredRotation } from '../schedule/storedTypes';
import type { Rotation, RotationCycle } from '../schedule/types';
import { cycleLengthSchema, rotationCycleSchema } from '../validation/rotationSchema';
import { toValidationCode, type ValidationCode } from '../validation/validationCode';
import {
  findMajorityParent,
  getCyclePattern,
  getFirstParent,
  swapParents,
} from './cycleOperations';
import { createTemplateCycle, getCycleName, type CycleName, type TemplateId } from './templates';

/** The state of the rotation editor. */
export type RotationDraft = {
  cycle: RotationCycle;
  /** The cycle that the editor opened with, or null for a plan's first rotation. */
  storedCycle: RotationCycle | null;
  handoverTime: LocalTime | null;
  /** The date from which templates start. A `custom` one starts on the Monday on or before it. */
  chosenDate: LocalDate;
  /** What set the cycle's start date. Only a template's start date follows Applies from. */
  startDateOrigin: 'stored' | 'template' | 'user';
  /** Null unless the user chose Custom, whose grid has any length and starts on any weekday. */
  customGrid: {
    /** As typed: `cycle` keeps its last valid length while this is out of range. */
    cycleLength: number;
    /** The nights that a shorter length cut off, restored when the length grows again. */
    removedNights: ParentSlot[];
  } | null;
};

const draftSchema = type({ cycle: rotationCycleSchema, cycleLength: cycleLengthSchema.or('null') });

function createCustomGrid(cycle: RotationCycle): RotationDraft['customGrid'] {
  return { cycleLength: getCyclePattern(cycle).length, removedNights: [] };
}

/** Any cycle that no template matches is edited on the custom grid. */
export function getInitialCustomGrid(cycle: RotationCycle): RotationDraft['customGrid'] {
  return getCycleName(cycle) === 'custom' ? createCustomGrid(cycle) : null;
}

/** One week each, from the Monday of the week of `today`. */
export function createDefaultDraft(today: LocalDate): RotationDraft {
  const chosenDate = getWeekStart(today, MONDAY);
  const cycle = createTemplateCycle('oneWeek', chosenDate);
  return {
    cycle,
    storedCycle: null,
    handoverTime: null,
    chosenDate,
    startDateOrigin: 'template',
    customGrid: null,
  };
}

export function createDraft(rotation: StoredRotation, today: LocalDate): RotationDraft {
  const { id, createdAt, updatedAt, validFrom, handoverTime, ...cycle } = rotation;
  const weekday = 'handoverWeekday' in cycle ? cycle.handoverWeekday : MONDAY;
  const firstDate = validFrom !== null && validFrom > today ? validFrom : today;
  return {
    cycle,
    storedCycle: cycle,
    handoverTime,
    chosenDate: getWeekStart(firstDate, weekday),
    startDateOrigin: 'stored',
    customGrid: getInitialCustomGrid(cycle),
  };
}

export function toRotation(draft: RotationDraft, validFrom: LocalDate | null): Rotation {
  return { ...draft.cycle, handoverTime: draft.handoverTime, validFrom };
}

export function getDraftName(draft: RotationDraft): CycleName {
  return draft.customGrid ? 'custom' : getCycleName(draft.cycle);
}

/** Templates give parent A the most nights, or the first night of an equal pattern. */
function matchesTemplateParents(cycle: RotationCycle): boolean {
  return (findMajorityParent(cycle) ?? getFirstParent(cycle)) === 'A';
}

/** Returning to the stored template restores its cycle: a new start date could invert every week. */
function findRestoredCycle(draft: RotationDraft, templateId: TemplateId): RotationCycle | null {
  const { storedCycle, startDateOrigin } = draft;
  if (storedCycle === null || startDateOrigin === 'user') return null;
  return getCycleName(storedCycle) === templateId ? storedCycle : null;
}

/** True when the user set a handover weekday other than that of the start date. */
function hasOwnHandoverWeekday(cycle: RotationCycle): boolean {
  return 'startParent' in cycle && cycle.handoverWeekday !== getWeekday(cycle.startDate);
}

/** The cycle that choosing `templateId` gives: it keeps the date, leading parent and handover day. */
export function getTemplateCycle(draft: RotationDraft, templateId: TemplateId): RotationCycle {
  if (getDraftName(draft) === templateId) return draft.cycle;
  const restoredCycle = findRestoredCycle(draft, templateId);
  if (restoredCycle) return restoredCycle;

  const template = createTemplateCycle(templateId, draft.chosenDate);
  const cycle = matchesTemplateParents(draft.cycle) ? template : swapParents(template);
  if (!('handoverWeekday' in cycle && 'handoverWeekday' in draft.cycle)) return cycle;

  const followsStartDate = cycle.type !== 'week_parity' && !hasOwnHandoverWeekday(draft.cycle);
  return followsStartDate ? cycle : { ...cycle, handoverWeekday: draft.cycle.handoverWeekday };
}

export function selectTemplate(draft: RotationDraft, templateId: TemplateId): RotationDraft {
  if (getDraftName(draft) === templateId) return draft;
  const selected = { ...draft, cycle: getTemplateCycle(draft, templateId), customGrid: null };
  if (draft.startDateOrigin === 'user') return selected;
  const startDateOrigin = findRestoredCycle(draft, templateId) ? 'stored' : 'template';
  return { ...selected, startDateOrigin };
}

/** Copies the nights of the current cycle into a grid that the user can change freely. */
export function selectCustomGrid(draft: RotationDraft): RotationDraft {
  if (draft.customGrid) return draft;
  const startDate = 'startDate' in draft.cycle ? draft.cycle.startDate : draft.chosenDate;
  const startDay = toEpochDay(startDate);
  const endDay = startDay + getCyclePattern(draft.cycle).length - 1;
  const pattern = listCycleParents(draft.cycle, { startDay, endDay });
  const cycle: RotationCycle = { type: 'custom', startDate, pattern };
  return { ...draft, cycle, customGrid: createCustomGrid(cycle) };
}

/** The handover weekday follows the start date until the user sets a different one. */
function moveCycle({ cycle, customGrid }: RotationDraft, date: LocalDate): RotationCycle {
  if (cycle.type === 'custom') {
    return { ...cycle, startDate: customGrid ? date : getWeekStart(date, MONDAY) };
  }
  if (!('startParent' in cycle)) return cycle;
  const handoverWeekday = hasOwnHandoverWeekday(cycle) ? cycle.handoverWeekday : getWeekday(date);
  return { ...cycle, startDate: date, handoverWeekday };
}

export function setStartDate(draft: RotationDraft, date: LocalDate): RotationDraft {
  return { ...draft, cycle: moveCycle(draft, date), chosenDate: date, startDateOrigin: 'user' };
}

/** Makes a template start on `appliesFrom`, whether the user chooses it before or after that date. */
export function followAppliesFrom(draft: RotationDraft, appliesFrom: LocalDate): RotationDraft {
  if (draft.startDateOrigin === 'user') return draft;
  const cycle = draft.startDateOrigin === 'template' ? moveCycle(draft, appliesFrom) : draft.cycle;
  return { ...draft, cycle, chosenDate: appliesFrom };
}

/** Added nights go to the parent of the last night. */
export function setCycleLength(draft: RotationDraft, cycleLength: number): RotationDraft {
  const { cycle, customGrid } = draft;
  if (cycle.type !== 'custom' || !customGrid) return draft;
  if (!cycleLengthSchema.allows(cycleLength)) {
    return { ...draft, customGrid: { ...customGrid, cycleLength } };
  }
  const nights = [...cycle.pattern, ...customGrid.removedNights];
  const lastParent = nights[nights.length - 1] ?? 'A';
  const pattern = Array.from({ length: cycleLength }, (_, index) => nights[index] ?? lastParent);
  return {
    ...draft,
    cycle: { ...cycle, pattern },
    customGrid: { cycleLength, removedNights: nights.slice(cycleLength) },
  };
}

export function findDraftViolation({ cycle, customGrid }: RotationDraft): ValidationCode | null {
  const result = draftSchema({ cycle, cycleLength: customGrid?.cycleLength ?? null });
  if (!(result instanceof type.errors)) return null;
  const [firstError] = result;
  return toValidationCode(firstError?.message);
}

/** True when a field under "More options" differs from its default. */
export function hasRareOptions({ cycle, handoverTime }: RotationDraft): boolean {
  if (handoverTime !== null) return true;
  if (cycle.type === 'monthly_weekends') return cycle.weekendBasis !== 'friday';
  return hasOwnHandoverWeekday(cycle);
}
