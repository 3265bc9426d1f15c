import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useReportError } from '@/components/use-action';
import { piecesSince, SUGGEST_AFTER_PIECES } from '@/core/backup/reminder';
import { counted } from '@/core/words';
import { usePegline, useRecords, useSetting } from '@/hooks/pegline';

/** Suggests a backup once. Either answer puts it away until the next backup has been made. */
export function BackupSuggestion(): ReactNode {
  const { settings } = usePegline();
  const navigation = useNavigation();
  const reportError = useReportError();
  const lastBackupAt = useSetting('lastBackupAt');
  const answered = useSetting('backupSuggested');
  const pieces = useRecords((records) => (answered ? 0 : piecesSince(records, lastBackupAt)));
  if (pieces < SUGGEST_AFTER_PIECES) return null;

  const putAway = (): void => void settings.update({ backupSuggested: true }).catch(reportError);
  const accept = (): void => {
    putAway();
    navigation.navigate('Backup');
  };
  return (
    <Notice icon="archive-outline" message={`${counted(pieces, 'piece')} aren’t in a backup yet.`}>
      <ButtonRow
        buttons={[
          { label: 'Not now', kind: 'plain', onPress: putAway },
          { label: 'Back up', kind: 'soft', onPress: accept },
        ]}
      />
    </Notice>
  );
}
