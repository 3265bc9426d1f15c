import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Chip, Chips } from '@/components/ui/chip';
import { confirm } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { cropAllImports, isCropOffered, needsCheck } from '@/core/scanning/adjustments';
import { discardCards, listDrafts } from '@/core/scanning/batch';
import type { Draft } from '@/core/storage/local-records';
import type { Snapshot } from '@/core/storage/snapshot';
import { usePegline, useRecords } from '@/hooks/pegline';

const idsWhere = (records: Snapshot, test: (draft: Draft) => boolean): string[] =>
  listDrafts(records).flatMap((draft) => (test(draft) ? draft.id : []));

/** Names the photos that could not become cards. */
export function ProblemNotice({ ids }: { ids: string[] }): ReactNode {
  const pegline = usePegline();
  const { intake } = pegline;
  const problems = useStore(intake.problems);
  const { run } = useAction();
  if (ids.length === 0) return null;

  const hopeful = ids.filter((id) => !intake.isHopeless(id));
  const photos = counted(ids.length, 'photo');
  const remove = async (): Promise<void> => {
    const question = {
      title: `Remove ${photos}?`,
      message: 'You would need to scan or import again.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (hopeful.length === 0 || (await confirm(question))) await discardCards(pegline, ids);
  };
  const lead = hopeful.length > 0 ? `${photos} couldn’t be finished yet.` : `${photos} will be left out.`;
  return (
    <Notice tone="error" message={[lead, ...uniq(ids.map((id) => problems[id]))].join('\n')}>
      <Chips>
        {hopeful.length > 0 && (
          <Chip label="Try again" onPress={() => hopeful.forEach((id) => intake.finish(id).catch(noop))} />
        )}
        <Chip label="Remove" onPress={() => run(remove)} />
      </Chips>
    </Notice>
  );
}

/** One tap crops every import, also those that are still being searched. */
export function CropAllRow(): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();
  const count = useRecords((records) => idsWhere(records, isCropOffered).length);
  if (count === 0) return null;
  return (
    <Row
      icon="scan-outline"
      label="Crop all"
      detail={`${counted(count, 'sheet')} found`}
      onPress={() => run(() => cropAllImports(pegline))}
    />
  );
}

/** Leads through the doubtful cards alone. */
export function CheckEdgesRow(): ReactNode {
  const navigation = useNavigation();
  const ids = useRecords((records) => idsWhere(records, needsCheck));
  if (ids.length === 0) return null;
  return (
    <Row
      icon="alert-circle-outline"
      label="Check edges"
      detail={`${counted(ids.length, 'piece')} to look at`}
      onPress={() => navigation.navigate('Crop', { ids })}
    />
  );
}
