import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type {
  HolidayDateRule,
  HolidaySplit,
  RotationCycle,
  TimeRange,
  VisitRule,
} from '../../domain/schedule/types';
import {
  checkDate,
  checkJson,
  checkLength,
  checkOneOf,
  checkParentSlot,
  checkStayRange,
  PARENT_SLOT_VALUES,
  timestampColumns,
} from './columns';

const HOLIDAY_KINDS = ['winter', 'autumn', 'easter', 'summer', 'christmas', 'custom'] as const;
const ASSIGNMENTS = ['A', 'B', 'alternate_even_A', 'alternate_even_B', 'previous_night'] as const;

export const plansTable = sqliteTable('plans', {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
});

const planIdColumn = {
  planId: text('plan_id')
    .notNull()
    .references(() => plansTable.id, { onDelete: 'cascade' }),
};

export const rotationsTable = sqliteTable(
  'rotations',
  {
    id: text('id').primaryKey(),
    ...planIdColumn,
    validFrom: text('valid_from'),
    handoverTime: text('handover_time'),
    cycle: text('cycle', { mode: 'json' }).$type<RotationCycle>().notNull(),
    ...timestampColumns,
  },
  (table) => [
    uniqueIndex('rotations_by_valid_from').on(table.planId, table.validFrom),
    uniqueIndex('rotations_first_version')
      .on(table.planId)
      .where(sql`valid_from IS NULL`),
    checkDate('valid_from'),
    checkJson('cycle'),
  ],
);

export const holidaysTable = sqliteTable(
  'holidays',
  {
    id: text('id').primaryKey(),
    ...planIdColumn,
    sortIndex: integer('sort_index').notNull(),
    kind: text('kind', { enum: HOLIDAY_KINDS }).notNull(),
    name: text('name'),
  },
  (table) => [
    uniqueIndex('holidays_by_sort_index').on(table.planId, table.sortIndex),
    uniqueIndex('holidays_built_in_kind')
      .on(table.planId, table.kind)
      .where(sql`kind <> 'custom'`),
    checkOneOf('kind', HOLIDAY_KINDS),
    checkLength('name', 1, 40),
    check('only_custom_has_name', sql`(kind = 'custom') = (name IS NOT NULL)`),
  ],
);

const holidayIdColumn = {
  holidayId: text('holiday_id')
    .notNull()
    .references(() => holidaysTable.id, { onDelete: 'cascade' }),
};

export const holidayRulesTable = sqliteTable(
  'holiday_rules',
  {
    id: text('id').primaryKey(),
    ...holidayIdColumn,
    sortIndex: integer('sort_index').notNull(),
    firstYear: integer('first_year'),
    lastYear: integer('last_year'),
    dateRule: text('date_rule', { mode: 'json' }).$type<HolidayDateRule>().notNull(),
    assignment: text('assignment', { enum: ASSIGNMENTS }).notNull(),
    split: text('split', { mode: 'json' }).$type<HolidaySplit>(),
    visitTimes: text('visit_times', { mode: 'json' }).$type<TimeRange>(),
    ...timestampColumns,
  },
  (table) => [
    index('holiday_rules_by_holiday').on(table.holidayId, table.sortIndex),
    check('year_order', sql`first_year <= last_year`),
    checkJson('date_rule'),
    checkOneOf('assignment', ASSIGNMENTS),
    checkJson('split'),
    checkJson('visit_times'),
    check('visit_has_no_split', sql`split IS NULL OR visit_times IS NULL`),
  ],
);

export const holidayPeriodsTable = sqliteTable(
  'holiday_periods',
  {
    id: text('id').primaryKey(),
    ...holidayIdColumn,
    sortIndex: integer('sort_index').notNull(),
    year: integer('year').notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    firstParent: text('first_parent', PARENT_SLOT_VALUES).notNull(),
    splitDate: text('split_date'),
    ...timestampColumns,
  },
  (table) => [
    index('holiday_periods_by_holiday').on(table.holidayId, table.sortIndex),
    checkDate('start_date'),
    checkDate('end_date'),
    checkStayRange(),
    checkParentSlot('first_parent'),
    checkDate('split_date'),
    check('split_inside_period', sql`split_date > start_date AND split_date <= end_date`),
  ],
);

export const visitRulesTable = sqliteTable(
  'visit_rules',
  {
    id: text('id').primaryKey(),
    ...planIdColumn,
    sortIndex: integer('sort_index').notNull(),
    parent: text('parent', PARENT_SLOT_VALUES).notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date'),
    intervalWeeks: integer('interval_weeks').$type<VisitRule['intervalWeeks']>().notNull(),
    startTime: text('start_time').notNull(),
    endTime: text('end_time').notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('visit_rules_by_plan').on(table.planId, table.sortIndex),
    checkParentSlot('parent'),
    checkDate('start_date'),
    checkDate('end_date'),
    check('date_order', sql`start_date <= end_date`),
    check('interval_weeks_is_known', sql`interval_weeks IN (1, 2)`),
    check('time_order', sql`start_time < end_time`),
  ],
);
