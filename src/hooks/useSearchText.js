import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useBackButton } from './useBackButton';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

/**
 * The state of a SearchField, which takes `inputProps`. `searchText` is the trimmed text once
 * typing pauses, and is blank as soon as the field is. Android's back button clears the field.
 * @returns {{ searchText: string, inputProps: { value: string, maxLength: number, onChangeText: (text: string) => void } }}
 */
export function useSearchText() {
  const [value, setValue] = useState('');
  const trimmedText = value.trim();
  const [debouncedText] = useDebounce(trimmedText, DEBOUNCE_MS);
  useBackButton(value !== '', () => setValue(''));

  return {
    searchText: trimmedText && debouncedText,
    inputProps: { value, maxLength: MAX_SEARCH_LENGTH, onChangeText: setValue },
  };
}
