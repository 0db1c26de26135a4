import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { createStylesHook } from '../../ui/createStylesHook';
import { FONT_FAMILIES } from '../../ui/fonts';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';

/** Each word is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_SEARCH_LENGTH = 200;

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid' as const,
  },
}));

type NoteSearchFieldProps = { value: string; onChange: (searchText: string) => void };

export function NoteSearchField({ value, onChange }: NoteSearchFieldProps): ReactElement {
  const { t } = useLocalization();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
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
        aria-label={t('notes.search')}
        placeholder={t('notes.search')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        keyboardAppearance={colorScheme}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('notes.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}
