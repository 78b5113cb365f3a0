import {useState} from 'react';
import {useDebounce} from 'use-debounce';

export const SEARCH_DEBOUNCE_MS = 300;

/** `text` follows each keystroke. `searchText` is trimmed and debounced. */
export function useSearchText(initialText = '') {
  const [text, setText] = useState(initialText);
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return {text, setText, searchText: text.trim() && debouncedText};
}
