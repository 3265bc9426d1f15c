import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ButtonRow } from '@/components/ui/button';
import { present } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { createTask, throwIfCancelled } from '@/core/base/work';
import { exportPieces } from '@/core/books/export-pieces';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { useStayAwake } from '@/hooks/stay-awake';

function MakingPdf({ ids, close }: { ids: string[]; close(): void }): ReactNode {
  const pegline = usePegline();
  const { share } = useServices();
  const reportError = useReportError();
  const [making] = useState(createTask);
  const percent = useStore(making.progress, (progress) => progress?.percent ?? 0);
  useStayAwake(true);

  const start = useEffectEvent(() =>
    making
      .run(async (options) => {
        const { path } = await exportPieces(pegline, ids, options);
        throwIfCancelled(options.signal);
        return path;
      })
      .finally(close)
      .then((path) => share(path, 'application/pdf'))
      .catch(reportError),
  );
  useEffect(() => {
    void start();
    return making.cancel;
  }, [making]);

  return (
    <Sheet
      dialog
      title="Making your PDF"
      onClose={close}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Cancel', kind: 'quiet', onPress: close },
            { label: `${percent}%`, busy: true, progress: percent / 100, onPress: close },
          ]}
        />
      }
    >
      <Text>{counted(ids.length, 'piece')}, with title, child and date. Notes stay private.</Text>
    </Sheet>
  );
}

export const shareAsPdf = (ids: string[]): Promise<unknown> =>
  present((close) => <MakingPdf ids={ids} close={close} />);
