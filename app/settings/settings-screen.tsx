import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { PAPER_NAMES } from '@/core/books/paper';
import { listChildren } from '@/core/library/children';
import { DAYS_KEPT } from '@/core/library/countdown';
import { listDeleted } from '@/core/library/recently-deleted';
import type { CloudName } from '@/core/services/sync-store';
import { usePegline, useRecords, useSetting } from '@/hooks/pegline';
import { version } from '@/package.json';

import { BackupRow } from '../backup/backup-row';
import { SyncRow } from '../sync/sync-row';
import { Panel } from './panel';
import { PlanCard } from './plan-card';
import { StorageCard } from './storage-card';
import { SupportRow } from './support-row';

const SYNC_PLACES: Record<CloudName, string> = {
  iCloud: 'which keeps them encrypted in your own iCloud',
  'Google Drive':
    'which keeps them in a hidden folder in your own Google Drive. Pegline sees nothing else there',
};

const privacyNote = (cloud: CloudName | undefined): string[] => [
  'Pictures, names and voice notes are kept on this device. Pegline collects nothing, and removes the location from every photo.',
  cloud
    ? `They leave only when you share them, make a backup or turn on sync, ${SYNC_PLACES[cloud]}.`
    : 'They leave only when you share them or make a backup.',
  Platform.OS === 'ios'
    ? 'Your own iPhone or iPad backup includes them too.'
    : 'The system’s own backup leaves them out, so make one here now and then.',
];

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { settings, services } = usePegline();
  const reportError = useReportError();
  const children = useRecords(listChildren);
  const deleted = useRecords(listDeleted).length;
  const paper = useSetting('defaultPaper');
  return (
    <Screen tab title="Settings">
      <PlanCard />
      <Row
        icon="happy-outline"
        label="Children"
        detail={children.map(({ name }) => name).join(', ') || 'Add your first artist'}
        onPress={() => navigation.navigate('Children')}
      />
      <Panel icon="document-outline" label="Default paper" detail="For new art books">
        <Segments
          label="Default paper"
          options={PAPER_NAMES}
          value={paper}
          onChange={(defaultPaper) => settings.update({ defaultPaper }).catch(reportError)}
        />
      </Panel>

      <Section title="Keeping it safe">
        <BackupRow />
        <SyncRow />
        <Row
          icon="trash-outline"
          label="Recently Deleted"
          detail={deleted > 0 ? counted(deleted, 'item') : `Kept for ${DAYS_KEPT} days`}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <StorageCard />
      </Section>

      <Section title="About">
        <Panel icon="shield-checkmark-outline" label="Privacy" detail="No account, no tracking">
          {privacyNote(services.syncStore?.cloudName).map((paragraph) => (
            <Text key={paragraph} variant="small">
              {paragraph}
            </Text>
          ))}
        </Panel>
        <SupportRow />
        <Text variant="meta" color="secondary" centred>
          Pegline {version}
        </Text>
      </Section>
    </Screen>
  );
}
