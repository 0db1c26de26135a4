import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { TextInput } from '../../ui/TextInput';

/** Each word is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_SEARCH_LENGTH = 200;

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });

type NoteSearchFieldProps = { value: string; onChange: (searchText: string) => void };

export function NoteSearchField({ value, onChange }: NoteSearchFieldProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Row
      marginHorizontal="l"
      marginVertical="xs"
      paddingLeft="l"
      paddingRight="xs"
      borderRadius="full"
      backgroundColor="surfaceMuted"
    >
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        label={t('notes.search')}
        placeholder={t('notes.search')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('notes.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}
