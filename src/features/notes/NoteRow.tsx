import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import { getDateParts } from '../../domain/dates/epochDay';
import type { LocalDate } from '../../domain/dates/types';
import { getWeekday } from '../../domain/dates/weeks';
import type { Note } from '../../domain/family/types';
import { createExcerpt, markMatches, type MarkedWord } from '../../domain/notes/createExcerpt';
import { capitalizeText } from '../../i18n/createFormatter';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { createStylesHook } from '../../ui/createStylesHook';
import { DisclosureIcon } from '../../ui/DisclosureIcon';
import { joinLabels } from '../../ui/joinTexts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const useStyles = createStylesHook(({ colors }) => ({
  match: { color: colors.warning, backgroundColor: colors.warningBackground },
}));

function joinWords(words: MarkedWord[]): string {
  return words.map((word) => word.text).join(' ');
}

function HighlightedWords({ words }: { words: MarkedWord[] }): ReactNode {
  const styles = useStyles();
  if (!words.some((word) => word.isMatch)) return joinWords(words);
  return words.flatMap(({ text, isMatch }, index) => [
    index === 0 ? '' : ' ',
    isMatch ? (
      <InlineText key={index} style={styles.match}>
        {text}
      </InlineText>
    ) : (
      text
    ),
  ]);
}

function DateTile({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const { formatWeekday } = useLocalization();
  return (
    <Box
      aria-hidden
      width={46}
      minHeight={48}
      alignSelf="flex-start"
      alignItems="center"
      justifyContent="center"
      borderRadius="field"
      backgroundColor={isToday ? 'text' : 'surfaceMuted'}
    >
      <Text
        variant="caption"
        color={isToday ? 'textInverse' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {capitalizeText(formatWeekday(getWeekday(date), 'short'))}
      </Text>
      <Text
        variant="heading"
        lineHeight={21}
        color={isToday ? 'textInverse' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {getDateParts(date).day}
      </Text>
    </Box>
  );
}

type NoteRowProps = { note: Note; searchWords: string[]; today: LocalDate };

export function NoteRow({ note, searchWords, today }: NoteRowProps): ReactElement {
  const { formatDate } = useLocalization();
  const navigation = useNavigation();
  const excerpt = createExcerpt(note.body, searchWords);
  const hasTitle = note.title !== '';

  return (
    <Touchable
      label={joinLabels(note.title, joinWords(excerpt), formatDate(note.date, 'date'))}
      onPress={() => navigation.navigate('NoteForm', { noteId: note.id })}
    >
      <Row padding="m" gap="m">
        <DateTile date={note.date} isToday={note.date === today} />
        <Box flex={1}>
          {hasTitle && (
            <Text variant="row" numberOfLines={2}>
              <HighlightedWords words={markMatches(note.title, searchWords)} />
            </Text>
          )}
          {excerpt.length > 0 && (
            <Text variant={hasTitle ? 'secondary' : 'body'} numberOfLines={hasTitle ? 2 : 3}>
              <HighlightedWords words={excerpt} />
            </Text>
          )}
        </Box>
        <DisclosureIcon />
      </Row>
    </Touchable>
  );
}
