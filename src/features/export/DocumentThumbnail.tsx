import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme, type ColorToken } from '../../ui/theme';
import type { DocumentType } from './exportSettings';

const WIDTH = 44;
const HEIGHT = 52;

type Bar = [x: number, y: number, width: number, height: number, color: ColorToken];

const TITLE_BAR: Bar = [6, 7, 16, 3, 'text'];

function createYearBars(): Bar[] {
  return [14, 22.5, 31, 39.5].flatMap((y, rowIndex) =>
    [6, 17.5, 29].flatMap((x, columnIndex): Bar[] => {
      const isEven = (rowIndex + columnIndex) % 2 === 0;
      return [
        [x, y, 9, 3, isEven ? 'parentA' : 'parentB'],
        [x, y + 3.3, 9, 3, isEven ? 'parentB' : 'parentA'],
      ];
    }),
  );
}

function createCsvBars(): Bar[] {
  return [14, 21, 28, 35, 42].flatMap((y, rowIndex): Bar[] => [
    [6, y, 9, 4, 'border'],
    [17.5, y, 9, 4, rowIndex < 3 ? 'parentA' : 'parentB'],
    [29, y, 9, 4, rowIndex < 2 ? 'parentA' : 'parentB'],
  ]);
}

const BARS: Record<DocumentType, Bar[]> = {
  month: [
    TITLE_BAR,
    [6, 14, 18, 7, 'parentA'],
    [25, 14, 13, 7, 'parentB'],
    [6, 22.5, 18, 7, 'parentB'],
    [25, 22.5, 13, 7, 'parentA'],
    [6, 31, 18, 7, 'parentA'],
    [25, 31, 13, 7, 'parentB'],
    [6, 39.5, 18, 7, 'parentB'],
  ],
  year: [TITLE_BAR, ...createYearBars()],
  report: [
    TITLE_BAR,
    [6, 14, 15, 11, 'parentA'],
    [23, 14, 15, 11, 'parentB'],
    [6, 30, 32, 2, 'outline'],
    [6, 36, 32, 2, 'outline'],
    [6, 42, 20, 2, 'outline'],
  ],
  icalendar: [
    [15, 4, 14, 3, 'text'],
    [6, 13, 24, 7, 'parentA'],
    [14, 22.5, 24, 7, 'parentB'],
    [6, 32, 16, 7, 'parentA'],
    [14, 45, 16, 2, 'outline'],
  ],
  csv: [[6, 7, 9, 3, 'text'], [17.5, 7, 9, 3, 'text'], [29, 7, 9, 3, 'text'], ...createCsvBars()],
};

/** A decorative miniature of a document, in the parents' colors. */
export function DocumentThumbnail({ documentType }: { documentType: DocumentType }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect
          x={0.5}
          y={0.5}
          width={WIDTH - 1}
          height={HEIGHT - 1}
          rx={documentType === 'icalendar' ? 10 : 4}
          fill={colors.surface}
          stroke={colors.outline}
        />
        {BARS[documentType].map(([x, y, width, height, color]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={1.5}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}
