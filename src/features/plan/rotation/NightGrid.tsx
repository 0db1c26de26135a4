import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { LocalDate } from '../../../domain/dates/types';
import {
  alignCycle,
  shiftByWeek,
  swapParents,
  toggleNight,
  type PatternCycle,
} from '../../../domain/rotation/cycleOperations';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { createStylesHook } from '../../../ui/createStylesHook';
import { FONT_FAMILIES } from '../../../ui/fonts';
import { joinLabels } from '../../../ui/joinTexts';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import type { CycleProps } from './draftProps';
import { useGridRows } from './useGridRows';

const MAX_CELL_FONT_SCALE = 1.3;

const useStyles = createStylesHook(({ colors, borderRadii }) => ({
  target: { width: `${100 / 7}%` as const, padding: 2 },
  cell: { alignItems: 'center' as const, paddingVertical: 7, borderRadius: borderRadii.field },
  weekday: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 11,
    lineHeight: 15,
    color: colors.onParent,
  },
  initial: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21, color: colors.onParent },
  A: { backgroundColor: colors.parentA },
  B: { backgroundColor: colors.parentB },
}));

type NightGridProps = CycleProps<PatternCycle> & {
  previewDate: LocalDate;
  /** Labels the nights with the dates around `previewDate`, since `startDate` may be years ago. */
  isAligned: boolean;
};

/** Each night of the pattern as a button that gives it to the other parent. */
export function NightGrid({
  cycle,
  previewDate,
  isAligned,
  onChange,
}: NightGridProps): ReactElement {
  const { t, formatWeekday } = useLocalization();
  const { playHaptic } = useServices();
  const { names, initials } = useParentLabels();
  const styles = useStyles();
  const rows = useGridRows(isAligned ? alignCycle(cycle, previewDate) : cycle, previewDate);
  const canShift = cycle.type !== 'monthly_weekends' && cycle.pattern.length > 7;

  function pressNight(nightIndex: number): void {
    playHaptic('selection');
    onChange(toggleNight(cycle, nightIndex));
  }

  return (
    <Section title={t('rotation.grid.title')} footnote={t('rotation.grid.footnote')}>
      <Card paddingHorizontal="s" paddingTop="m" paddingBottom="s" gap="s">
        <Text variant="secondary" paddingHorizontal="xs">
          {t('rotation.grid.hint')}
        </Text>
        {rows.map(({ title, detail, nights }, rowIndex) => (
          <Box key={rowIndex} gap="xxs">
            <Row
              flexWrap="wrap"
              justifyContent="space-between"
              paddingHorizontal="xs"
              rowGap="none"
            >
              <Text variant="section" color="text">
                {title}
              </Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </Row>
            <Row gap="none">
              {nights.map(({ nightIndex, parent, weekday, name }) => (
                <Touchable
                  key={nightIndex}
                  label={joinLabels(name, t('common.day.withParent', { name: names[parent] }))}
                  onPress={() => pressNight(nightIndex)}
                  style={styles.target}
                >
                  <View aria-hidden style={[styles.cell, styles[parent]]}>
                    <NativeText maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.weekday}>
                      {capitalizeText(formatWeekday(weekday, 'short')).replace('.', '')}
                    </NativeText>
                    <NativeText maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.initial}>
                      {initials[parent]}
                    </NativeText>
                  </View>
                </Touchable>
              ))}
            </Row>
          </Box>
        ))}
        <ButtonRow paddingHorizontal="xxs">
          <Button
            variant="secondary"
            isCompact
            icon={ArrowLeftRight}
            label={t('rotation.grid.swap')}
            onPress={() => onChange(swapParents(cycle))}
          />
          {canShift && (
            <Button
              variant="secondary"
              isCompact
              icon={ChevronsRight}
              label={t('rotation.grid.shift')}
              onPress={() => onChange(shiftByWeek(cycle))}
            />
          )}
        </ButtonRow>
      </Card>
    </Section>
  );
}
