import { useIsFocused } from '@react-navigation/native';
import sum from 'lodash/sum';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Dot } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { formatBytes, measureStorage, type StorageUsed } from '@/core/storage/storage-used';
import { usePegline, useSetting } from '@/hooks/pegline';
import { themedStyles, useColors } from '@/hooks/theme';

import { Panel } from './panel';

const KINDS = [
  { kind: 'pictures', label: 'Pictures', color: 'rose' },
  { kind: 'voiceNotes', label: 'Voice notes', color: 'success' },
  { kind: 'recentlyDeleted', label: 'Recently Deleted', color: 'danger' },
  { kind: 'exports', label: 'Exports', color: 'text' },
] as const;

export function StorageCard(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const pegline = usePegline();
  const [used, setUsed] = useState<StorageUsed | 'Measuring…' | 'Couldn’t be measured'>('Measuring…');
  const focused = useIsFocused();
  const lastSyncAt = useSetting('lastSyncAt');
  useEffect(() => {
    if (focused) measureStorage(pegline).then(setUsed, () => setUsed('Couldn’t be measured'));
  }, [pegline, focused, lastSyncAt]);
  const sizes = typeof used === 'string' ? null : used;
  const total = sum(KINDS.map(({ kind }) => sizes?.[kind] ?? 0));

  return (
    <Panel
      icon="server-outline"
      label="Storage used"
      detail={typeof used === 'string' ? used : `${formatBytes(total)} on this device`}
    >
      <View aria-hidden style={styles.bar}>
        {KINDS.map(
          ({ kind, color }) =>
            !!sizes?.[kind] && (
              <View
                key={kind}
                style={[styles.share, { flex: sizes[kind] / total, backgroundColor: colors[color] }]}
              />
            ),
        )}
      </View>
      <View role="list" style={styles.legend}>
        {KINDS.map(({ kind, label, color }) => (
          <View key={kind} accessible role="listitem" style={styles.line}>
            <Dot colour={colors[color]} size={10} />
            <Text variant="small" style={styles.label}>
              {label}
            </Text>
            <Text variant="small" color="secondary">
              {sizes ? formatBytes(sizes[kind]) : '–'}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  share: { minWidth: 4 },
  legend: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
}));
