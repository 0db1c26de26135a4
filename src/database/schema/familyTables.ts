import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { checkDate, checkLength, checkOneOf, checkParentSlot, PARENT_SLOT_VALUES } from './columns';
import { plansTable } from './planTables';

const LANGUAGES = ['en', 'nb'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;

export const parentsTable = sqliteTable(
  'parents',
  {
    id: text('id').primaryKey(),
    slot: text('slot', PARENT_SLOT_VALUES).notNull().unique(),
    name: text('name').notNull(),
    color: text('color').notNull().unique(),
  },
  () => [checkParentSlot('slot'), checkLength('name', 1, 40)],
);

export const childrenTable = sqliteTable(
  'children',
  {
    /** Insertion order, which timestamps cannot give: they tie, and their UTC offsets differ. */
    sequenceNumber: integer('sequence_number').primaryKey(),
    id: text('id').notNull().unique(),
    planId: text('plan_id')
      .notNull()
      .references(() => plansTable.id),
    name: text('name').notNull(),
    birthDate: text('birth_date'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('children_by_plan').on(table.planId),
    checkLength('name', 1, 40),
    checkDate('birth_date'),
  ],
);

/** Has no row until a preference is first changed. */
export const preferencesTable = sqliteTable(
  'preferences',
  {
    id: integer('id').primaryKey(),
    selectedChildId: text('selected_child_id').references(() => childrenTable.id, {
      onDelete: 'set null',
    }),
    language: text('language', { enum: LANGUAGES }),
    firstWeekday: integer('first_weekday'),
    colorScheme: text('color_scheme', { enum: COLOR_SCHEMES }),
    isHolidayHintDismissed: integer('is_holiday_hint_dismissed', { mode: 'boolean' }).notNull(),
  },
  () => [
    check('single_row', sql`id = 1`),
    checkOneOf('language', LANGUAGES),
    check('first_weekday_range', sql`first_weekday BETWEEN 1 AND 7`),
    checkOneOf('color_scheme', COLOR_SCHEMES),
  ],
);
