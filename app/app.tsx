import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SERIF } from '@/constants/theme';
import type { Pegline } from '@/core/pegline';
import { PeglineContext } from '@/hooks/pegline';
import { ServicesContext, type Services } from '@/hooks/services';
import { themedStyles } from '@/hooks/theme';

import { BackgroundWork } from './background-work';
import { forgetLaunchLink } from './navigation/deep-links';
import { Navigation } from './navigation/navigation';
import { openLibraryOnce } from './open-library';
import { CrashBoundary, Trouble } from './trouble';
import { RecorderHost } from './voice/recorder-host';
import { WidgetFeed } from './widget-feed';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: Services;
  /** Mounted beside the screens once the library is open. */
  children?: ReactNode;
}

type Opening = { pegline: Pegline } | { error: unknown };

export function App({ services, children }: Props): ReactNode {
  const styles = useStyles();
  const [fontsLoaded, fontError] = useFonts({ [SERIF]: Lora_400Regular_Italic, ...Ionicons.font });
  const [opening, setOpening] = useState<Opening | null>(null);
  const ready = (fontsLoaded || fontError) && opening;

  useEffect(() => {
    if (opening) return;
    openLibraryOnce(services).then(
      (pegline) => setOpening({ pegline }),
      (error: unknown) => setOpening({ error }),
    );
  }, [services, opening]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  useEffect(() => forgetLaunchLink, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {ready && 'error' in ready && (
          <Trouble
            title="Your library didn’t open"
            error={ready.error}
            actionLabel="Try again"
            onAction={() => setOpening(null)}
          />
        )}
        {ready && 'pegline' in ready && (
          <ServicesContext value={services}>
            <PeglineContext value={ready.pegline}>
              <CrashBoundary>
                <Navigation />
              </CrashBoundary>
              <BackgroundWork />
              <RecorderHost />
              <WidgetFeed />
              {children}
            </PeglineContext>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
