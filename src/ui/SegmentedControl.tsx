import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1 },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});

/** One choice among two to four short options. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      backgroundColor="surfaceMuted"
      borderRadius="sheet"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Box
              flexGrow={1}
              margin="xs"
              paddingHorizontal="xxs"
              justifyContent="center"
              borderRadius="card"
              backgroundColor={isSelected ? 'surfaceRaised' : 'transparent'}
              style={isSelected && styles.selected}
            >
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                textAlign="center"
                maxFontSizeMultiplier={1.3}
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
