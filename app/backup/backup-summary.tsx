import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { isAllBackedUp, piecesInNoBackup } from '@/core/backup/status';
import { counted } from '@/core/base/words';
import { useRecords, useSetting } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Portfolio } from './portfolio';
import { useBackedUp } from './use-backed-up';
import { when } from './when';

function wordsFor(
  lastBackupAt: number | null,
  unsaved: number,
  safe: boolean,
): [title: string, detail: string] {
  if (lastBackupAt !== null) {
    const waiting = unsaved > 0 ? counted(unsaved, 'new piece') : 'Changes';
    const title = safe ? 'Backed up' : `${waiting} to back up`;
    return [title, `Your last backup was made ${when(lastBackupAt)}.`];
  }
  return unsaved > 0
    ? ['No backup yet', `Keep a copy of your ${counted(unsaved, 'piece')} in a folder that you choose.`]
    : ['Nothing to back up', 'Coming from another phone? Bring your library across from its backup.'];
}

export function BackupSummary(): ReactNode {
  const styles = useStyles();
  const lastBackupAt = useSetting('lastBackupAt');
  const backedUp = useBackedUp();
  const unsaved = useRecords((records) => (backedUp ? piecesInNoBackup(records, backedUp) : 0));
  const safe = useRecords(
    (records) => lastBackupAt !== null && !!backedUp && isAllBackedUp(records, backedUp),
  );
  const [title, detail] = backedUp ? wordsFor(lastBackupAt, unsaved, safe) : ['Checking…', ' '];
  return (
    <>
      <View style={styles.mount}>
        <Portfolio safe={safe} />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="sheetTitle" centred>
          {title}
        </Text>
        <Text variant="small" color="secondary" centred>
          {detail}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  mount: { paddingTop: 12, paddingBottom: 20, borderRadius: RADIUS.button, backgroundColor: colors.inset },
  words: { gap: 4, padding: 4 },
}));
