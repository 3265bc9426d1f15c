import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui/button';
import { useHasOverlay } from '@/components/ui/overlays';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { Tool, Tools } from '@/components/ui/tools';
import { useReportError } from '@/components/use-action';
import { COLUMN_WIDTH, GAP, PALETTES } from '@/constants/theme';
import { fitInside } from '@/core/base/geometry';
import { VIEW_SHAPE } from '@/core/scanning/live-view';
import { usePegline, useSetting } from '@/hooks/pegline';

import { DarkScreen } from '../dark-screen';
import { PileChip } from '../labels/pile-chip';
import { Measured } from '../measured';
import { NoCamera } from './no-camera';
import { ShotStrip } from './shot-strip';
import { ShotWarning } from './shot-warning';
import { ShutterButton } from './shutter-button';
import { SystemScannerButton } from './system-scanner-button';
import { useCameraAccess } from './use-camera-access';
import { useScanning } from './use-scanning';
import { Viewfinder, type ViewfinderHandle } from './viewfinder';

const MODES = { single: 'Single', batch: 'Batch' };

const TIPS = {
  byHand: 'Lay the piece flat in good light, with a little table showing all round.',
  auto: 'Hold still over each piece, and Pegline takes the photo for you.',
  retake: 'The new photo takes the old one’s place.',
};

type Props = StaticScreenProps<{
  mode: keyof typeof MODES;
  /** The draft to retake. */
  replaces?: string;
}>;

export function ScannerScreen({ route: { params } }: Props): ReactNode {
  /** A retake in the middle of a batch, which then carries on. */
  const [retaking, setRetaking] = useState<string>();
  const replaces = params.replaces ?? retaking;
  const navigation = useNavigation();
  const { settings } = usePegline();
  const reportError = useReportError();
  const focused = useIsFocused();
  const behindSheet = useHasOverlay();
  const allowed = useCameraAccess();
  // After a failed shot, the auto shutter would only fail again and again.
  const [lastFailed, setLastFailed] = useState(false);
  const auto = useSetting('autoShutter') && !lastFailed;
  const { count, shooting, covered, shoot, finish, importPhotos, openSystemScanner } = useScanning(replaces);
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [mode, setMode] = useState(params.mode);
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  const [broken, setBroken] = useState(false);
  const oneShot = mode === 'single' || !!replaces;

  const onTaken = (id: string): void => {
    setLastFailed(false);
    setRetaking(undefined);
    viewfinder.current?.confirm(id);
    if (mode === 'single') finish();
  };
  const onFailed = (error: unknown): void => {
    setLastFailed(true);
    reportError(error);
  };
  const takePhoto = (): void => {
    if (viewfinder.current) shoot(viewfinder.current.capture).then(onTaken, onFailed);
  };
  const toggleAuto = (): void => {
    setLastFailed(false);
    settings.update({ autoShutter: !auto }).catch(reportError);
  };

  if (allowed === false || broken)
    return <NoCamera refused={!allowed} onImport={importPhotos} onRetry={() => setBroken(false)} />;
  return (
    <DarkScreen>
      <SafeAreaView style={styles.page}>
        <View style={[styles.bar, styles.top]}>
          <IconButton
            icon="close"
            label={replaces ? 'Cancel retake' : 'Close scanner'}
            onPress={retaking ? () => setRetaking(undefined) : navigation.goBack}
          />
          <View style={styles.middle}>
            {replaces ? (
              <Text role="heading" variant="sheetTitle">
                Retake
              </Text>
            ) : (
              <Segments<typeof mode>
                label="How many pieces"
                options={MODES}
                value={mode}
                onChange={setMode}
              />
            )}
          </View>
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            color={torch ? 'onRose' : 'title'}
            ground={torch ? 'rose' : undefined}
            onPress={() => setTorch(!torch)}
          />
        </View>
        <Measured>
          {(room) =>
            allowed &&
            focused &&
            !covered && (
              <Viewfinder
                ref={viewfinder}
                size={fitInside(VIEW_SHAPE, room)}
                torch={torch}
                shooting={shooting}
                ready={ready}
                replaces={replaces}
                onReadyChange={setReady}
                onError={() => setBroken(true)}
                onSteady={() => auto && !shooting && !behindSheet && takePhoto()}
              >
                {!replaces && <ShotWarning onRetake={setRetaking} />}
              </Viewfinder>
            )
          }
        </Measured>
        <View style={styles.column}>
          {!oneShot && (
            <View style={styles.pile}>
              <PileChip />
            </View>
          )}
          <ShotStrip
            tip={replaces ? TIPS.retake : count > 0 ? null : TIPS[auto ? 'auto' : 'byHand']}
            onPress={finish}
          />
          <View style={styles.bar}>
            <View style={styles.side}>
              <Tools>
                <Tool
                  icon="images-outline"
                  label="Import"
                  spokenLabel="Import from photos"
                  onPress={importPhotos}
                />
                <Tool
                  role="switch"
                  icon="aperture-outline"
                  label="Auto"
                  spokenLabel="Auto shutter"
                  checked={auto}
                  onPress={toggleAuto}
                />
              </Tools>
            </View>
            <ShutterButton disabled={!ready || (shooting && oneShot)} onPress={takePhoto} />
            <View style={styles.side}>
              {!replaces && count > 0 && <Button label="Done" onPress={finish} style={styles.done} />}
            </View>
          </View>
          {openSystemScanner && !replaces && <SystemScannerButton onPress={openSystemScanner} />}
        </View>
      </SafeAreaView>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTES.dark.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GAP, paddingBottom: GAP },
  top: { paddingTop: 8, paddingBottom: 8 },
  middle: { flex: 1, alignItems: 'center' },
  pile: { alignItems: 'center', paddingHorizontal: GAP, paddingTop: 8 },
  side: { flex: 1 },
  done: { alignSelf: 'center', minWidth: 92, paddingHorizontal: 8 },
});
