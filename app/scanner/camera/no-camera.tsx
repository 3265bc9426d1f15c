import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { useServices } from '@/hooks/services';

interface Props {
  /** Otherwise the camera is allowed, but wouldn't start. */
  refused: boolean;
  onImport(): void;
  onRetry(): void;
}

export function NoCamera({ refused, onImport, onRetry }: Props): ReactNode {
  const { openSystemSettings } = useServices();
  const { run } = useAction();
  return (
    <Screen fill title="Scan">
      <EmptyState
        title={refused ? 'Pegline can’t use the camera' : 'The camera didn’t start'}
        message={
          refused
            ? 'Allow the camera in Settings to scan, or import photos you already have. Your pictures stay on this device.'
            : 'Another app may be using it. Try again, or import photos you already have.'
        }
      >
        {refused ? (
          <Button label="Open Settings" icon="settings-outline" onPress={() => run(openSystemSettings)} />
        ) : (
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        )}
        <Button kind="quiet" label="Import from photos" icon="images-outline" onPress={onImport} />
      </EmptyState>
    </Screen>
  );
}
