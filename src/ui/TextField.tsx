import { useState, type ReactElement } from 'react';
import { Box } from './Box';
import { createStylesHook } from './createStylesHook';
import { ErrorText } from './ErrorText';
import { FONT_FAMILIES } from './fonts';
import { Row } from './Row';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import type { ColorToken } from './theme';

const LABEL_HEIGHT = 22;

const useStyles = createStylesHook(({ spacing }) => ({
  // The negative margin extends the input's touch target over the label.
  input: {
    minHeight: 54,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: spacing.s,
    paddingHorizontal: spacing.m,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
  },
  multiline: {
    marginTop: 0,
    paddingTop: spacing.xxs,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    lineHeight: 22,
  },
}));

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  error?: string;
  /** Shown below the field, right-aligned, such as a character count. */
  counter?: string;
  /** The smallest height of a `multiline` field, in points. */
  minHeight?: number;
};

function getBorderColor(hasError: boolean, isFocused: boolean): ColorToken {
  if (hasError) return 'danger';
  return isFocused ? 'text' : 'transparent';
}

export function TextField({
  label,
  error,
  counter,
  minHeight = 96,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Box gap="xs">
      <Box
        backgroundColor="surfaceMuted"
        borderRadius="field"
        borderWidth={1.5}
        borderColor={getBorderColor(error !== undefined, isFocused)}
      >
        <Text variant="caption" paddingHorizontal="m" paddingTop="s" aria-hidden>
          {label}
        </Text>
        <TextInput
          label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }]]}
        />
      </Box>
      {error || counter ? (
        <Row alignItems="flex-start">
          <Box flex={1}>
            <ErrorText message={error} />
          </Box>
          {counter ? (
            <Text variant="caption" paddingTop="xxs" isTabular>
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Box>
  );
}
