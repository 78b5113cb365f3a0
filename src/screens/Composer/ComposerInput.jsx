import {findTagBeforeCursor, formatTag} from '@spritzfolk/rules/tags';
import {useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useDebounce} from 'use-debounce';

import Chip, {ChipGroup} from '../../components/Chip';
import {SEARCH_DEBOUNCE_MS} from '../../hooks/useSearchText';
import {useSearchTagsQuery} from '../../queries/search';
import {colors, fonts, maxFontScales} from '../../theme';

const MAX_SUGGESTIONS = 5;

function TagSuggestions({partialTag, onSelect}) {
  const [searchText] = useDebounce(partialTag, SEARCH_DEBOUNCE_MS);
  const {data} = useSearchTagsQuery(searchText);
  return (
    <ChipGroup>
      {data?.items.slice(0, MAX_SUGGESTIONS).map(({tag}) => (
        <Chip key={tag} label={formatTag(tag)} onPress={() => onSelect(tag)} />
      ))}
    </ChipGroup>
  );
}

export default function ComposerInput({
  text,
  placeholder,
  isReadOnly,
  onChangeText,
}) {
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(text.length);
  const partialTag = findTagBeforeCursor(text, cursorIndex);

  function completeTag(tag) {
    const head = `${text.slice(0, cursorIndex - partialTag.length)}${formatTag(tag)} `;
    onChangeText(head + text.slice(cursorIndex).replace(/^ /, ''));
    setCursorIndex(head.length);
    inputRef.current.focus();
  }

  return (
    <>
      <TextInput
        ref={inputRef}
        aria-label="Post text"
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        onSelectionChange={event =>
          setCursorIndex(event.nativeEvent.selection.end)
        }
        readOnly={isReadOnly}
        multiline
        autoFocus
        maxFontSizeMultiplier={maxFontScales.body}
        style={styles.input}
      />
      {partialTag && (
        <TagSuggestions partialTag={partialTag} onSelect={completeTag} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 120,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
    textAlignVertical: 'top',
  },
});
