import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listNotes } from '../database/repositories/noteRepository';
import type { Note } from '../domain/family/types';
import { useDatabase } from './databaseContext';
import { runRead } from './useDatabaseQuery';

const PAGE_SIZE = 40;

type NotePages = { notes: Note[]; loadNextPage: () => void };

/** The child's matching notes, newest first. Only the first page is read until more are requested. */
export function useNotePages(childId: string, searchText: string): NotePages {
  const database = useDatabase();

  function readPage(offset: number): Note[] {
    return runRead('notePages', () =>
      listNotes(database, { childId, searchText, offset, limit: PAGE_SIZE }),
    );
  }

  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['notePages', childId, searchText],
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    initialData: () => ({ pages: [readPage(0)], pageParams: [0] }),
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
  });
  const notes = useMemo(() => data.pages.flat(), [data.pages]);

  return { notes, loadNextPage: () => void fetchNextPage({ cancelRefetch: false }) };
}
