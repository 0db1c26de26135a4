import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../ui/Box';
import type { ChoiceProps } from '../../ui/ChipGroup';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const styles = StyleSheet.create({ cell: { width: '33.33%', padding: 4 } });

/** Months or years in three columns. */
export function ChoiceGrid<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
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
            style={styles.cell}
          >
            <Box
              minHeight={56}
              justifyContent="center"
              borderRadius="band"
              backgroundColor={isSelected ? 'text' : 'surfaceMuted'}
            >
              <Text
                variant="control"
                color={isSelected ? 'textInverse' : 'text'}
                textAlign="center"
                maxFontSizeMultiplier={1.25}
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
