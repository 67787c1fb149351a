import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const BRACKET_SIZE = 28;
const BRACKET_WIDTH = 3;

/** Marks the four corners of its parent. */
export function CornerBrackets({ color }: { color: string }): ReactNode {
  return [styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map(
    (cornerStyle, cornerIndex) => (
      <View key={cornerIndex} style={[styles.bracket, cornerStyle, { borderColor: color }]} />
    ),
  );
}

const styles = StyleSheet.create({
  bracket: { position: 'absolute', width: BRACKET_SIZE, height: BRACKET_SIZE },
  topLeft: { top: 0, left: 0, borderTopWidth: BRACKET_WIDTH, borderLeftWidth: BRACKET_WIDTH },
  topRight: { top: 0, right: 0, borderTopWidth: BRACKET_WIDTH, borderRightWidth: BRACKET_WIDTH },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: BRACKET_WIDTH,
    borderLeftWidth: BRACKET_WIDTH,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: BRACKET_WIDTH,
    borderRightWidth: BRACKET_WIDTH,
  },
});
