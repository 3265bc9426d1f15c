import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useReportError } from '@/components/use-action';
import { isWorthSuggesting, piecesInNoBackup } from '@/core/backup/status';
import { counted } from '@/core/base/words';
import { usePegline, useRecords, useSetting } from '@/hooks/pegline';

import { useBackedUp } from './use-backed-up';

/** Either answer puts it away until the next large batch or backup. */
export function BackupSuggestion(): ReactNode {
  const { settings } = usePegline();
  const navigation = useNavigation();
  const reportError = useReportError();
  const suggestion = useSetting('backupSuggestion');
  const backedUp = useBackedUp();
  const pieces = useRecords((records) =>
    backedUp && suggestion !== 'answered' ? piecesInNoBackup(records, backedUp) : 0,
  );
  if (!isWorthSuggesting(suggestion, pieces)) return null;

  const putAway = (): void => void settings.update({ backupSuggestion: 'answered' }).catch(reportError);
  const accept = (): void => {
    putAway();
    navigation.navigate('Backup');
  };
  return (
    <Notice
      icon="archive-outline"
      message={`${counted(pieces, 'piece isn’t', 'pieces aren’t')} in a backup yet. Make one before the paper goes.`}
    >
      <ButtonRow
        buttons={[
          { label: 'Not now', kind: 'plain', onPress: putAway },
          { label: 'Back up', kind: 'soft', onPress: accept },
        ]}
      />
    </Notice>
  );
}
