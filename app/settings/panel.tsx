import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SHADOW } from '@/constants/theme';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}

/** A setting that begins like a row and has more beneath. */
export function Panel({ icon, title, detail, children }: Props): ReactNode {
  return (
    <Card style={styles.panel}>
      <View style={styles.head}>
        <IconTile name={icon} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 14, paddingHorizontal: 18, borderRadius: RADIUS.row, boxShadow: SHADOW.row },
  head: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
