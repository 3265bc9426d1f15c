import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { listCards } from '@/core/scanning/batch';
import { counted } from '@/core/words';
import type { CameraHandle } from '@/hooks/capture-services';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { ForcedScheme } from '@/hooks/theme';

import { useImport } from './use-import';

export function ScannerScreen({ route }: StaticScreenProps<{ mode: 'single' | 'batch' }>): ReactNode {
  const navigation = useNavigation();
  const { camera, openSystemSettings } = useServices();
  const { intake } = usePegline();
  const importPhotos = useImport();
  const count = useRecords(listCards).length;
  const { run, busy } = useAction();
  const view = useRef<CameraHandle>(null);
  const [allowed, setAllowed] = useState<boolean>();
  const [ready, setReady] = useState(false);
  useEffect(() => void camera.requestAccess().then(setAllowed), [camera]);

  const review = (): void => navigation.dispatch(StackActions.replace('Review'));
  const shoot = async (): Promise<void> => {
    if (!view.current) return;
    await intake.add({ uri: await view.current.capture(), name: `Scan ${count + 1}`, source: 'scan' });
    if (route.params.mode === 'single') review();
  };

  if (allowed === false) {
    return (
      <Screen fill title="Scan">
        <EmptyState
          title="Pegline can’t use the camera"
          message="Allow the camera in Settings to scan, or import photos you already have."
        >
          <Button label="Import from photos" onPress={() => run(importPhotos)} />
          <Button kind="quiet" label="Open Settings" onPress={() => run(openSystemSettings)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ForcedScheme value="dark">
      <Screen
        title="Scan"
        subtitle={`${counted(count, 'piece')} scanned`}
        footer={
          <ButtonRow
            buttons={[
              { label: 'Take photo', busy, disabled: !ready, onPress: () => run(shoot) },
              { label: 'Done', kind: 'quiet', disabled: count === 0, onPress: review },
            ]}
          />
        }
      >
        <View style={styles.viewfinder}>
          {allowed && (
            <camera.View
              ref={view}
              torch={false}
              onError={() => setAllowed(false)}
              onReady={() => setReady(true)}
            />
          )}
        </View>
      </Screen>
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 3 / 4 },
});
