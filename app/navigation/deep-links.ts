import { StackActions, useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { hasUnsavedForm } from '@/components/ui/dialogs';
import { dismissOverlays } from '@/components/ui/overlays';
import { toast } from '@/components/ui/toast';
import { artworkIdIn } from '@/core/base/links';
import { usePegline } from '@/hooks/pegline';

/** The navigator also starts afresh after a screen has thrown, and must not then reopen that screen. */
let launchLinkTaken = false;

async function takeLaunchLink(): Promise<string | null> {
  if (launchLinkTaken) return null;
  launchLinkTaken = true;
  return Linking.getInitialURL();
}

/** Android can close the app and launch it again, by another link, while its JavaScript lives on. */
export function forgetLaunchLink(): void {
  launchLinkTaken = false;
}

/** Opens the piece that a tapped widget names. */
export function DeepLinks(): null {
  const navigation = useNavigation();
  const { store } = usePegline();
  useEffect(() => {
    const follow = (link: string | null): void => {
      const id = link && artworkIdIn(link);
      if (!id) return;
      if (!hasUnsavedForm()) dismissOverlays();
      if (store.getState().artworks.has(id)) {
        const action = navigation.getState()?.routes.at(-1)?.name === 'Artwork' ? 'replace' : 'push';
        navigation.dispatch(StackActions[action]('Artwork', { id }));
      } else {
        navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
        toast('That piece is no longer in your library.', { tone: 'info' });
      }
    };
    void takeLaunchLink().then(follow);
    const listener = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => listener.remove();
  }, [navigation, store]);
  return null;
}
