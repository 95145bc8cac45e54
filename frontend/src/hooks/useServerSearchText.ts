/** Derives the text of a search request from its field: trimmed, debounced and within the limit. */

import { useEffect, useState } from 'react';

import { showToast } from '../utils/toast';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 120;

export function useServerSearchText(inputText: string): string {
  const codePoints = Array.from(inputText.trim());
  const text = codePoints.slice(0, MAX_SEARCH_LENGTH).join('');
  const isTruncated = codePoints.length > MAX_SEARCH_LENGTH;
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  useEffect(() => {
    if (isTruncated) showToast('info', `Searching for the first ${MAX_SEARCH_LENGTH} characters`);
  }, [isTruncated]);

  return debouncedText;
}
