import { normalizeSearchText } from './normalizeSearchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// A base character with its marks: NFKC composes ｶ and ﾞ into one character.
const CHARACTER_CLUSTER_PATTERN = /[\s\S][\p{M}ﾞﾟ゛゜]*/gu;

/** Splits `text`, as the user wrote it, into the parts that match normalised `terms` and the rest. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const clusters = text.match(CHARACTER_CLUSTER_PATTERN) ?? [];
  const normalizedClusters = clusters.map(normalizeSearchText);
  const normalizedText = normalizedClusters.join('');
  const clusterIndexByOffset = normalizedClusters.flatMap((cluster, clusterIndex) =>
    Array<number>(cluster.length).fill(clusterIndex),
  );

  const matchedClusterIndexes = new Set<number>();
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      for (const clusterIndex of clusterIndexByOffset.slice(offset, offset + term.length)) {
        matchedClusterIndexes.add(clusterIndex);
      }
      offset = normalizedText.indexOf(term, offset + 1);
    }
  }

  const segments: TextSegment[] = [];
  clusters.forEach((cluster, clusterIndex) => {
    const isMatch = matchedClusterIndexes.has(clusterIndex);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  });
  return segments;
}
