import { LegendList, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getYearMonth } from '../domain/dates/months';
import type { LocalDate, YearMonth } from '../domain/dates/types';
import { useLocalization } from '../i18n/useLocalization';
import { createStylesHook } from '../ui/createStylesHook';
import { SectionTitle } from '../ui/Section';

const ESTIMATED_ROW_HEIGHT = 72;

const useStyles = createStylesHook(({ colors, spacing, borderRadii }) => ({
  list: { flex: 1 },
  content: { paddingLeft: spacing.l, paddingRight: spacing.l, paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.l, paddingBottom: spacing.s },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstRow: { borderTopLeftRadius: borderRadii.card, borderTopRightRadius: borderRadii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: borderRadii.card,
    borderBottomRightRadius: borderRadii.card,
  },
}));

type MonthEntry<Item> = { item: Item; month: YearMonth; isFirst: boolean; isLast: boolean };

function groupByMonth<Item>(items: Item[], getDate: (item: Item) => LocalDate): MonthEntry<Item>[] {
  const months = items.map((item) => getYearMonth(getDate(item)));
  return items.map((item, index) => {
    const month = getYearMonth(getDate(item));
    return {
      item,
      month,
      isFirst: month !== months[index - 1],
      isLast: month !== months[index + 1],
    };
  });
}

type MonthGroupedListProps<Item> = {
  /** Sorted by date. */
  items: Item[];
  getDate: (item: Item) => LocalDate;
  /** Rows are cached: it runs again for a row only when its identity changes. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
};

/** A virtualized list with a heading and a card for each month. */
export function MonthGroupedList<Item extends { id: string }>({
  items,
  getDate,
  renderRow,
  header,
  emptyState,
  onEndReached,
}: MonthGroupedListProps<Item>): ReactElement {
  const { formatMonth } = useLocalization();
  const styles = useStyles();
  const entries = useMemo(() => groupByMonth(items, getDate), [items, getDate]);
  const extraData = useMemo(
    () => [renderRow, formatMonth, styles],
    [renderRow, formatMonth, styles],
  );

  function renderEntry({ item: entry }: LegendListRenderItemProps<MonthEntry<Item>>): ReactElement {
    return (
      <View>
        {entry.isFirst && (
          <View style={styles.heading}>
            <SectionTitle title={formatMonth(entry.month)} />
          </View>
        )}
        <View
          style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
        >
          {renderRow(entry.item)}
        </View>
      </View>
    );
  }

  return (
    <LegendList
      data={entries}
      extraData={extraData}
      keyExtractor={(entry) => entry.item.id}
      renderItem={renderEntry}
      recycleItems
      showImmediately
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}
