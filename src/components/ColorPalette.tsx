import Check from 'lucide-react-native/icons/check';
import Slash from 'lucide-react-native/icons/slash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PARENT_PALETTE } from '../domain/family/parentPalette';
import { useLocalization } from '../i18n/useLocalization';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const SWATCHES_PER_ROW = 6;

const styles = StyleSheet.create({
  target: { width: `${100 / SWATCHES_PER_ROW - 0.01}%`, alignItems: 'center' },
});

type ColorPaletteProps = {
  label: string;
  value: string;
  /** The other parent's color. It is marked as taken, but stays selectable so that two colors can be swapped. */
  takenColor: string;
  onChange: (color: string) => void;
};

export function ColorPalette({
  label,
  value,
  takenColor,
  onChange,
}: ColorPaletteProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Box role="radiogroup" aria-label={label} flexDirection="row" flexWrap="wrap" rowGap="xs">
      {PARENT_PALETTE.map(({ name, color }) => {
        const isSelected = color === value;
        const isTaken = color === takenColor && !isSelected;
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`common.colors.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <Box
              padding="xxs"
              borderRadius="full"
              borderWidth={2}
              borderColor={isSelected ? 'text' : 'transparent'}
            >
              <Box
                width={40}
                height={40}
                borderRadius="full"
                alignItems="center"
                justifyContent="center"
                opacity={isTaken ? 0.4 : 1}
                style={{ backgroundColor: color }}
              >
                {isSelected && <Icon icon={Check} color="onParent" />}
                {isTaken && <Icon icon={Slash} size={16} color="onParent" />}
              </Box>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
