import type { ReactElement } from 'react';
import type { Note } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';

/** When the note was written and last edited, which can differ from the date that it is about. */
export function NoteHistory({ note }: { note: Note }): ReactElement {
  const { t, formatTimestampParts } = useLocalization();

  return (
    <Box paddingHorizontal="xs">
      <Text variant="secondary">
        {t('notes.form.written', formatTimestampParts(note.createdAt, 'date'))}
      </Text>
      {note.updatedAt !== note.createdAt && (
        <Text variant="secondary">
          {t('notes.form.edited', formatTimestampParts(note.updatedAt, 'date'))}
        </Text>
      )}
    </Box>
  );
}
