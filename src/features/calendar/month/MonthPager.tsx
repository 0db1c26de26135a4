import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { addMonths } from '../../../domain/dates/months';
import type { YearMonth } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import { MonthPage } from './MonthPage';
import { useMonthSwipe } from './useMonthSwipe';

const styles = StyleSheet.create({
  // Cancels the screen's gutter, so that a page slides out at the edge of the window.
  viewport: { marginHorizontal: -16, overflow: 'hidden' },
  page: { paddingLeft: 8, paddingRight: 14 },
  neighborPage: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

type SlidingPageProps = {
  index: number;
  width: number;
  scrollOffset: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
};

function SlidingPage({
  index,
  width,
  scrollOffset,
  isCurrent,
  children,
}: SlidingPageProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollOffset.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.page, !isCurrent && styles.neighborPage, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

type MonthPagerProps = {
  child: Child;
  month: YearMonth;
  onMonthChange: (month: YearMonth) => void;
};

/** The grid of `month`, which follows a horizontal drag to the previous or next month. */
export function MonthPager({ child, month, onMonthChange }: MonthPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const { gesture, scrollOffset, pageIndex, visiblePageIndexes } = useMonthSwipe(
    month,
    width,
    onMonthChange,
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.viewport}>
        {visiblePageIndexes.map((index) => (
          <SlidingPage
            key={index}
            index={index}
            width={width}
            scrollOffset={scrollOffset}
            isCurrent={index === pageIndex}
          >
            <MonthPage child={child} month={addMonths(month, index - pageIndex)} />
          </SlidingPage>
        ))}
      </View>
    </GestureDetector>
  );
}
