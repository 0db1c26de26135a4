import { useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { addMonths, MAX_MONTH, MIN_MONTH } from '../../../domain/dates/months';
import type { YearMonth } from '../../../domain/dates/types';
import { useServices } from '../../../services';

/** A release changes the month once the drag, extrapolated by its velocity, passes this share of a page. */
const COMMIT_FRACTION = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.15;
/** The share of the drag that the grid follows where no further month exists. */
const OVERSCROLL_FACTOR = 0.15;
const SETTLE_ANIMATION = {
  duration: 220,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

type MonthSwipe = {
  gesture: PanGesture;
  /** The scroll offset in pages. It equals `pageIndex` at rest. */
  scrollOffset: SharedValue<number>;
  /** The page of `month`. Only a swipe changes it, so the buttons update a page in place. */
  pageIndex: number;
  /** The pages to mount: one at rest, and its neighbor too while it is partly visible. */
  visiblePageIndexes: number[];
};

export function useMonthSwipe(
  month: YearMonth,
  pageWidth: number,
  onMonthChange: (month: YearMonth) => void,
): MonthSwipe {
  const { playHaptic } = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  const [scrolledPageIndexes, setScrolledPageIndexes] = useState<number[]>([]);
  const scrollOffset = useSharedValue(0);
  const minStep = month > MIN_MONTH ? -1 : 0;
  const maxStep = month < MAX_MONTH ? 1 : 0;

  function commitStep(step: number): void {
    setPageIndex(pageIndex + step);
    onMonthChange(addMonths(month, step));
    playHaptic('selection');
  }

  const gesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-12, 12],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      'worklet';
      const dragOffset = -translationX / pageWidth;
      const allowedOffset = Math.min(Math.max(dragOffset, minStep), maxStep);
      scrollOffset.set(
        pageIndex + allowedOffset + (dragOffset - allowedOffset) * OVERSCROLL_FACTOR,
      );
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedOffset = -(translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / pageWidth;
      const isSameDirection = projectedOffset * translationX < 0;
      const isCommitted =
        !canceled && isSameDirection && Math.abs(projectedOffset) > COMMIT_FRACTION;
      const directedStep = projectedOffset > 0 ? maxStep : minStep;
      const step = isCommitted ? directedStep : 0;
      scrollOffset.set(withTiming(pageIndex + step, SETTLE_ANIMATION));
      if (step !== 0) scheduleOnRN(commitStep, step);
    },
  });

  useAnimatedReaction(
    () => [Math.floor(scrollOffset.get()), Math.ceil(scrollOffset.get())],
    (indexes, previous) => {
      const hasChanged =
        previous !== null && (indexes[0] !== previous[0] || indexes[1] !== previous[1]);
      if (hasChanged) scheduleOnRN(setScrolledPageIndexes, indexes);
    },
  );

  const visiblePageIndexes = [pageIndex + minStep, pageIndex, pageIndex + maxStep].filter(
    (index) => index === pageIndex || scrolledPageIndexes.includes(index),
  );
  return { gesture, scrollOffset, pageIndex, visiblePageIndexes: [...new Set(visiblePageIndexes)] };
}
