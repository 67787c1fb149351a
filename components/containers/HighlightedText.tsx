import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { splitByMatches } from '@/domain/search/splitByMatches';

interface HighlightedTextProps {
  text: string;
  /** Normalised search terms. */
  terms: readonly string[];
}

/** The content of an `AppText`, with the matches marked. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  if (terms.length === 0) return text;
  return splitByMatches(text, terms).map((segment, segmentIndex) =>
    segment.isMatch ? (
      <Text key={segmentIndex} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.highlight, color: colors.text },
}));
