import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/overlays';
import { TapGuard } from '@/components/ui/tap-guard';
import { ToastHost } from '@/components/ui/toast';
import { useColors, useScheme } from '@/hooks/theme';

import { DeepLinks } from './deep-links';
import { routes } from './routes';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: 'portrait_up' },
  layout: ({ children }) => (
    <>
      <OverlayHost>{children}</OverlayHost>
      <ToastHost />
      <TapGuard />
      <DeepLinks />
    </>
  ),
  screens: routes,
});

type Routes = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's interface
    interface RootParamList extends Routes {}
  }
}

const Navigator = createStaticNavigation(RootStack);

export function Navigation(): ReactNode {
  const { page, card, accent, text, divider } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: page, card, primary: accent, text, border: divider };
  return <Navigator theme={{ ...base, colors }} documentTitle={{ enabled: false }} />;
}
