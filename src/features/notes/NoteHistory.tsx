import type { ReactElement } from 'react';
import { getTimestampDate, getTimestampTime } from '../../domain/dates/timestamp';
import type { Timestamp } from '../../domain/dates/types';
import type { Note } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';

/** When the note was written and last edited, which can differ from the date that it is about. */
export function NoteHistory({ note }: { note: Note }): ReactElement {
  const { t, formatDate, formatTime } = useLocalization();

  function formatTimestamp(timestamp: Timestamp): { date: string; time: string } {
    return {
      date: formatDate(getTimestampDate(timestamp), 'date'),
      time: formatTime(getTimestampTime(timestamp)),
    };
  }

  return (
    <Box paddingHorizontal="xs">
      <Text variant="secondary">{t('notes.form.written', formatTimestamp(note.createdAt))}</Text>
      {note.updatedAt !== note.createdAt && (
        <Text variant="secondary">{t('notes.form.edited', formatTimestamp(note.updatedAt))}</Text>
      )}
    </Box>
  );
}
