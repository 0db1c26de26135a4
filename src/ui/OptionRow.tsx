import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { joinLabels } from './joinTexts';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type OptionRole = 'radio' | 'checkbox';

function CheckMark({ role, isChecked }: { role: OptionRole; isChecked: boolean }): ReactElement {
  return (
    <Box
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius={role === 'radio' ? 'full' : 'small'}
      borderWidth={1.5}
      borderColor={isChecked ? 'text' : 'outline'}
      backgroundColor={isChecked ? 'text' : 'transparent'}
    >
      {isChecked && <Icon icon={Check} size={16} color="textInverse" />}
    </Box>
  );
}

type OptionRowProps = Pick<RowContentProps, 'title' | 'subtitle'> & {
  role?: OptionRole;
  isChecked: boolean;
  onPress: () => void;
};

export function OptionRow({
  role = 'radio',
  isChecked,
  onPress,
  ...props
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={joinLabels(props.title, props.subtitle)}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <RowContent
        {...props}
        titleVariant="label"
        trailing={<CheckMark role={role} isChecked={isChecked} />}
      />
    </Touchable>
  );
}
