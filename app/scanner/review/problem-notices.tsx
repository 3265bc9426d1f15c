import noop from 'lodash/noop';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Chip, Chips } from '@/components/ui/chip';
import { confirm } from '@/components/ui/dialogs';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/components/use-action';
import { counted, listed, quoted } from '@/core/base/words';
import { discardCards } from '@/core/scanning/batch';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useImport } from '../use-import';

const MOST_NAMES = 5;

interface Props {
  ids: string[];
}

function useCauses(ids: string[]): string {
  const problems = useStore(usePegline().intake.problems);
  return uniq(ids.map((id) => problems[id])).join('\n');
}

/** Picked photos that the system no longer had when Pegline came to fetch them. */
function MissingNotice({ ids }: Props): ReactNode {
  const pegline = usePegline();
  const [importing, removing] = [useAction(), useAction()];
  const names = useRecords(({ shots }) => ids.flatMap((id) => shots.get(id)?.name ?? []).map(quoted));
  const remove = (): void => removing.run(() => discardCards(pegline, ids));
  const importAgain = useImport(remove);
  return (
    <Notice
      tone="error"
      message={`${counted(ids.length, 'photo')} didn’t arrive: ${listed(names, MOST_NAMES)}.`}
    >
      <Chips>
        <Chip label="Pick again" onPress={() => importing.run(importAgain)} />
        <Chip label="Leave out" onPress={remove} />
      </Chips>
    </Notice>
  );
}

function UnreadableNotice({ ids }: Props): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();
  return (
    <Notice tone="error" message={`${counted(ids.length, 'photo')} will be left out.\n${useCauses(ids)}`}>
      <Chips>
        <Chip label="Remove" onPress={() => run(() => discardCards(pegline, ids))} />
      </Chips>
    </Notice>
  );
}

function UnfinishedNotice({ ids }: Props): ReactNode {
  const pegline = usePegline();
  const { run } = useAction();
  const photos = counted(ids.length, 'photo');
  const remove = async (): Promise<void> => {
    const question = {
      title: `Remove ${photos}?`,
      message: 'You would need to scan or import again.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (await confirm(question)) await discardCards(pegline, ids);
  };
  return (
    <Notice tone="error" message={`${photos} couldn’t be finished yet.\n${useCauses(ids)}`}>
      <Chips>
        <Chip label="Try again" onPress={() => ids.forEach((id) => pegline.intake.finish(id).catch(noop))} />
        <Chip label="Remove" onPress={() => run(remove)} />
      </Chips>
    </Notice>
  );
}

/** Names the photos that could not become cards, apart by what can be done about them. */
export function ProblemNotices({ ids }: Props): ReactNode {
  const [hopeless, unfinished] = partition(ids, usePegline().intake.isHopeless);
  const missing = useRecords(({ shots }) => hopeless.filter((id) => shots.get(id)?.pickedUri));
  const unreadable = hopeless.filter((id) => !missing.includes(id));
  return (
    <>
      {missing.length > 0 && <MissingNotice ids={missing} />}
      {unreadable.length > 0 && <UnreadableNotice ids={unreadable} />}
      {unfinished.length > 0 && <UnfinishedNotice ids={unfinished} />}
    </>
  );
}
