/** The content of an `AppText`, with the words that match a search highlighted. */

import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { splitByMatches } from '../../utils/search';

interface HighlightedTextProps {
  text: string;
  searchText: string;
}

export default function HighlightedText({ text, searchText }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, searchText).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  match: { fontWeight: '700', color: tones.accent.text, backgroundColor: tones.accent.tint },
}));
