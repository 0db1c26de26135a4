import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MonthGroupedList } from '../../components/MonthGroupedList';
import type { LocalDate } from '../../domain/dates/types';
import type { Child, Note } from '../../domain/family/types';
import { listSearchWords } from '../../domain/notes/foldSearchText';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { useNotePages } from '../../state/useNotePages';
import { Button } from '../../ui/Button';
import { EmptyState, ScrollingEmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { NoteRow } from './NoteRow';
import { NoteSearchField } from './NoteSearchField';

function getNoteDate(note: Note): LocalDate {
  return note.date;
}

function NoNotesState(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ScrollingEmptyState
      icon={NotebookPen}
      title={t('notes.empty.title')}
      message={t('notes.empty.message')}
    >
      <Button label={t('notes.empty.action')} onPress={() => navigation.navigate('NoteForm')} />
    </ScrollingEmptyState>
  );
}

type NoResultsStateProps = { name: string; searchText: string; onClear: () => void };

/** Stays at the top, where the open keyboard does not cover it. */
function NoResultsState({ name, searchText, onClear }: NoResultsStateProps): ReactElement {
  const { t } = useLocalization();
  const title = t('notes.noResults.title');
  useAnnouncement(title);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={SearchX}
        title={title}
        message={t('notes.noResults.message', { name, searchText })}
      >
        <Button variant="secondary" label={t('notes.noResults.action')} onPress={onClear} />
      </EmptyState>
    </ScrollView>
  );
}

/** The child's notes under a search field. */
export function NoteList({ child }: { child: Child }): ReactElement {
  const today = useToday();
  const [typedText, setTypedText] = useState('');
  // The field shows a keystroke before the search for it runs.
  const searchText = useDeferredValue(typedText.trim());
  const { notes, loadNextPage } = useNotePages(child.id, searchText);
  const renderRow = useCallback(
    (note: Note) => <NoteRow note={note} searchWords={listSearchWords(searchText)} today={today} />,
    [searchText, today],
  );

  if (notes.length === 0 && searchText === '') return <NoNotesState />;
  return (
    <>
      <NoteSearchField value={typedText} onChange={setTypedText} />
      {notes.length === 0 ? (
        <NoResultsState
          name={child.name}
          searchText={searchText}
          onClear={() => setTypedText('')}
        />
      ) : (
        <MonthGroupedList
          // A new key starts another result at its top.
          key={`${child.id} ${searchText}`}
          items={notes}
          getDate={getNoteDate}
          renderRow={renderRow}
          onEndReached={loadNextPage}
        />
      )}
    </>
  );
}
