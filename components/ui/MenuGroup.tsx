import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';

import { Card } from './Card';

/** A card whose rows are separated by hairlines. */
export function MenuGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View style={rowIndex > 0 && styles.separatedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { overflow: 'hidden' },
  separatedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
