import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { RowLine, type Line } from '@/components/ui/row';
import { RADIUS, SHADOW } from '@/constants/theme';

/** A setting that begins like a row and has more beneath. */
export function Panel({ children, ...line }: Line & { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.panel}>
      <RowLine {...line} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 14, paddingHorizontal: 18, borderRadius: RADIUS.row, boxShadow: SHADOW.row },
});
