import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { StepAction, StepActions } from '../../components/pickers/StepHeader';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { FONT_FAMILIES } from '../../ui/fonts';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFontScale } from '../../ui/useFontScale';

/** Below this window width the longest month name needs a smaller title to stay on one line. */
const NARROW_WINDOW_WIDTH = 385;

// The negative margin aligns the last chevron, not its touch target, with the gutter.
const styles = StyleSheet.create({ controls: { marginRight: -12 } });

type CalendarHeaderProps = StepActions & {
  title: string;
  /** Follows `title` in a lighter weight. */
  titleSuffix?: string;
  titleAction: StepAction;
  onTodayPress: () => void;
};

export function CalendarHeader({
  title,
  titleSuffix,
  titleAction,
  previous,
  next,
  onTodayPress,
}: CalendarHeaderProps): ReactElement {
  const { t } = useLocalization();
  const fontSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 20 : 24;
  // Under large text every month puts the controls on a second line, so that they never move.
  const hasTwoLines = useFontScale() > 1 && titleSuffix !== undefined;
  const titleProps = { variant: 'title', fontSize, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <Row flexWrap="wrap" gap="none" justifyContent="flex-end">
      <Box flexGrow={1} flexBasis={hasTwoLines ? '100%' : 'auto'} alignItems="flex-start">
        <Touchable {...titleAction}>
          <Row gap="xxs">
            <Text {...titleProps}>
              {title}
              {titleSuffix !== undefined && (
                <Text {...titleProps} color="textMuted" fontFamily={FONT_FAMILIES.regular}>
                  {` ${titleSuffix}`}
                </Text>
              )}
            </Text>
            <Icon icon={ChevronDown} size={16} color="textMuted" />
          </Row>
        </Touchable>
      </Box>
      <Row gap="none" style={styles.controls}>
        <Button label={t('common.today')} variant="outlined" isCompact onPress={onTodayPress} />
        <IconButton icon={ChevronLeft} {...previous} />
        <IconButton icon={ChevronRight} {...next} />
      </Row>
    </Row>
  );
}
