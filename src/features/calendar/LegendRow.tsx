import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../ui/Row';
import { StatisticsLink } from './StatisticsLink';

/** `LegendItem` children, beside the link to the statistics of `year`. */
export function LegendRow({ year, children }: { year: number; children: ReactNode }): ReactElement {
  return (
    <Row justifyContent="space-between" gap="m">
      <Row flexShrink={1} flexWrap="wrap" columnGap="m" rowGap="xxs" paddingVertical="xs">
        {children}
      </Row>
      <StatisticsLink year={year} />
    </Row>
  );
}
