import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { counted } from '@/core/base/words';

import { Button, IconButton } from './ui/button';
import { EmptyState } from './ui/empty-state';
import { Screen } from './ui/screen';

interface Props {
  noun: 'album' | 'book' | 'exhibition';
  count: number;
  /** What the tab is for, shown while it is empty. */
  invitation: string;
  onCreate(): void;
  children: ReactNode;
}

/** The frame of a tab that lists things the user makes. */
export function CollectionTab({ noun, count, invitation, onCreate, children }: Props): ReactNode {
  const create = { icon: 'add', label: `New ${noun}`, onPress: onCreate } as const;
  const isEmpty = count === 0;
  return (
    <Screen
      tab
      fill
      title={`${upperFirst(noun)}s`}
      subtitle={isEmpty ? undefined : counted(count, noun)}
      actions={!isEmpty && <IconButton {...create} ground="inset" />}
    >
      {isEmpty ? (
        <EmptyState scene={noun} title={`No ${noun}s yet`} message={invitation}>
          <Button {...create} />
        </EmptyState>
      ) : (
        children
      )}
    </Screen>
  );
}
