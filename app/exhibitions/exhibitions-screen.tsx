import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function ExhibitionsScreen(): ReactNode {
  return (
    <Screen tab fill title="Exhibitions">
      <EmptyState title="No exhibitions yet" message="An exhibition shows chosen pieces as a slideshow." />
    </Screen>
  );
}
