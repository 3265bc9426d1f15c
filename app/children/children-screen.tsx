import type { ReactNode } from 'react';

import { openChildForm } from '@/components/pickers/child-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { listChildren } from '@/core/library/children';
import { usePegline, useRecords } from '@/hooks/pegline';

import { ChildCard } from './child-card';

export function ChildrenScreen(): ReactNode {
  const pegline = usePegline();
  const children = useRecords(listChildren);
  const { run } = useAction();
  const add = (
    <Button label="Add child" icon="person-add-outline" onPress={() => run(() => openChildForm(pegline))} />
  );

  return children.length === 0 ? (
    <Screen fill title="Children">
      <EmptyState title="Who’s the artist?" message="Add a child, and their name and age go on every piece.">
        {add}
      </EmptyState>
    </Screen>
  ) : (
    <Screen title="Children" footer={add}>
      {children.map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
    </Screen>
  );
}
