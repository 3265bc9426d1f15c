import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { dismissOverlays } from '@/components/ui/overlays';
import { messageOf } from '@/core/base/errors';

interface TroubleProps {
  title: string;
  error: unknown;
  actionLabel: string;
  onAction(): void;
}

export function Trouble({ title, error, actionLabel, onAction }: TroubleProps): ReactNode {
  return (
    <EmptyState title={title} message={`Nothing has been deleted. ${messageOf(error)}`}>
      <Button label={actionLabel} icon="refresh" onPress={onAction} />
    </EmptyState>
  );
}

interface BoundaryState {
  crash: { error: unknown } | null;
}

/** Shows a way back when a screen throws. */
export class CrashBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { crash: { error } };
  }

  componentDidCatch(): void {
    dismissOverlays();
  }

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <Trouble
        title="Something slipped"
        error={crash.error}
        actionLabel="Back to the Library"
        onAction={() => this.setState({ crash: null })}
      />
    );
  }
}
