import { Children, isValidElement, type ReactElement } from 'react';
import { Box, type BoxProps } from './Box';
import { Row } from './Row';

/** Compact buttons that share a row, and wrap under large text. */
export function ButtonRow({ children, ...props }: BoxProps): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <Row flexWrap="wrap" rowGap="none" {...props}>
      {buttons.map((button) => (
        <Box key={button.key} flexGrow={1}>
          {button}
        </Box>
      ))}
    </Row>
  );
}
