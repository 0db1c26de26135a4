import type { ReactElement } from 'react';
import { Box } from '../../ui/Box';
import type { ChoiceOption, ChoiceProps } from '../../ui/ChipGroup';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const CELL_SIZES = {
  regular: { padding: 4, minHeight: 56, borderRadius: 'band', fontSize: 15 },
  compact: { padding: 2, minHeight: MIN_TOUCH_SIZE, borderRadius: 'field', fontSize: 14 },
} as const;

/** `text` is shown in place of `label`, which screen readers still read. */
export type GridOption<Value> = ChoiceOption<Value> & { text?: string };

type ChoiceGridProps<Value> = ChoiceProps<Value, GridOption<Value>> & {
  columnCount?: number;
  size?: keyof typeof CELL_SIZES;
};

/** One choice among cells of equal width, such as months or years. */
export function ChoiceGrid<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = 3,
  size = 'regular',
}: ChoiceGridProps<Value>): ReactElement {
  const { padding, minHeight, borderRadius, fontSize } = CELL_SIZES[size];
  // Rounded down, so that the widths of a row never add up to more than 100%.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <Box role="radiogroup" aria-label={label} flexDirection="row" flexWrap="wrap">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ width: `${widthPercent}%`, padding }}
          >
            <Box
              minHeight={minHeight}
              justifyContent="center"
              borderRadius={borderRadius}
              backgroundColor={isSelected ? 'text' : 'surfaceMuted'}
            >
              <Text
                variant="control"
                fontSize={fontSize}
                color={isSelected ? 'textInverse' : 'text'}
                textAlign="center"
                maxFontSizeMultiplier={1.25}
              >
                {option.text ?? option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
