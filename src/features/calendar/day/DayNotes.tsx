import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDayNotes } from '../../../state/useDayNotes';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';

export function DayNotes({
  childId,
  date,
}: {
  childId: string;
  date: LocalDate;
}): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const notes = useDayNotes(childId, date);
  if (notes.length === 0) return null;
  return (
    <Section title={t('common.tabs.notes')}>
      <ListCard>
        {notes.map((note) => (
          <ListRow
            key={note.id}
            title={note.title || t('calendar.legend.note')}
            subtitle={note.body}
            subtitleLineCount={2}
            onPress={() => navigation.navigate('NoteForm', { noteId: note.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
