import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useReportError } from '@/components/use-action';
import { GAP, RADIUS } from '@/constants/theme';
import { listCardIds } from '@/core/scanning/batch';
import { setBinned } from '@/core/scanning/bin';
import { MARK_NAMES, warningsOf } from '@/core/scanning/marks';
import type { Snapshot } from '@/core/storage/snapshot';
import { useAnnouncement } from '@/hooks/announcement';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

/** The first piece of the latest photo that has something wrong with it. */
function faultyPiece(records: Snapshot): { id: string; number: number; words: string } | null {
  const ids = listCardIds(records);
  const photoOf = (id: string): string | undefined => records.drafts.get(id)?.originalPath;
  const latest = photoOf(ids[ids.length - 1]);
  const id = ids.find((other) => photoOf(other) === latest && warningsOf(records, other).length > 0);
  return id ? { id, number: ids.indexOf(id) + 1, words: warningsOf(records, id).join(' · ') } : null;
}

/** Lies over the top of the live view, so that a poor shot is mended while its paper is still on the table. */
export function ShotWarning({ onRetake }: { onRetake(id: string): void }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const reportError = useReportError();
  const piece = useRecords(faultyPiece);
  useAnnouncement(piece ? `Piece ${piece.number}: ${piece.words}` : undefined);
  if (!piece) return null;
  const { id, number, words } = piece;

  const remove = (): void => {
    const undo = { label: 'Undo', onPress: () => void setBinned(pegline, [id], false).catch(reportError) };
    setBinned(pegline, [id], true).then(() => toast('Repeat deleted', { action: undo }), reportError);
  };
  return (
    <View role="alert" style={styles.warning}>
      <Icon name="alert-circle" size={22} color="danger" />
      <View style={styles.words}>
        <Text variant="smallLabel">{words}</Text>
        <Text variant="tab" color="secondary">{`Piece ${number}`}</Text>
      </View>
      {words.includes(MARK_NAMES.repeat) ? (
        <Chip label="Delete" spokenLabel={`Delete piece ${number}`} onPress={remove} />
      ) : (
        <Chip label="Retake" spokenLabel={`Retake piece ${number}`} onPress={() => onRetake(id)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  warning: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 6,
    paddingLeft: GAP,
    borderRadius: RADIUS.button,
    backgroundColor: colors.page,
  },
  words: { flex: 1 },
}));
