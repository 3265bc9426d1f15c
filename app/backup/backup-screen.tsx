import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RowLine, type Line } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAction } from '@/components/use-action';
import { messageOf } from '@/core/base/errors';
import { CancelledError } from '@/core/base/work';
import type { Pegline } from '@/core/pegline';
import { usePegline, useRecords } from '@/hooks/pegline';

import { BackupSummary } from './backup-summary';
import { backUpToFolder, restoreFromFolder } from './flows';
import { useBackupWork } from './tasks';

const TIPS: Line[] = [
  {
    icon: 'shield-checkmark-outline',
    label: 'Keep it off this phone',
    detail: 'Choose a drive, or copy the folder to a computer afterwards.',
  },
  {
    icon: 'images-outline',
    label: 'Opens without Pegline',
    detail: 'Ordinary pictures and recordings, named by date, child and title.',
  },
  {
    icon: 'flash-outline',
    label: 'Quicker next time',
    detail: 'Choose the same folder again, and only what’s new is copied.',
  },
];

export function BackupScreen(): ReactNode {
  const pegline = usePegline();
  const navigation = useNavigation();
  const hasArt = useRecords(({ artworks }) => artworks.size > 0);
  const work = useBackupWork();
  const { run } = useAction();
  const [problem, setProblem] = useState<string>();

  const start = (flow: (library: Pegline) => Promise<unknown>): void => {
    setProblem(undefined);
    run(() =>
      flow(pegline).catch((error: unknown) => {
        // A user who has gone on to another screen is told there.
        if (error instanceof CancelledError || !navigation.isFocused()) throw error;
        setProblem(messageOf(error));
      }),
    );
  };

  return (
    <Screen title="Backup">
      <Card>
        <BackupSummary />
        {!!problem && <Notice tone="error" message={problem} />}
        {work ? (
          <>
            <Button busy label={work.label} progress={work.progress} onPress={work.cancel} />
            <Button kind="quiet" label="Cancel" onPress={work.cancel} />
          </>
        ) : (
          <>
            {hasArt && (
              <Button label="Back up now" icon="archive-outline" onPress={() => start(backUpToFolder)} />
            )}
            <Button
              kind={hasArt ? 'quiet' : 'main'}
              label="Restore a backup"
              onPress={() => start(restoreFromFolder)}
            />
          </>
        )}
      </Card>
      <Section title="Good to know">
        {TIPS.map((tip) => (
          <RowLine key={tip.label} {...tip} />
        ))}
      </Section>
    </Screen>
  );
}
