import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Takes the place of a screen whose book was deleted on another device. */
export function BookGone(): ReactNode {
  return (
    <Screen fill title="Book">
      <EmptyState title="This book has been deleted" message="Its pieces are still in your Library." />
    </Screen>
  );
}
