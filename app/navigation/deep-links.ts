import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import once from 'lodash/once';

import { dismissOverlays } from '@/components/ui/overlays';
import { toast } from '@/components/ui/toast';
import { artworkIdIn } from '@/core/links';
import type { Store } from '@/core/storage/store';

type Follow = (link: string | null) => void;

/** Only once: the navigator also starts afresh after a screen has thrown, and must not reopen that screen. */
const followLaunchLink = once((follow: Follow) => void Linking.getInitialURL().then(follow));

/** Opens the piece that a tapped widget names, until the returned function is called. */
export function followLinks(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  store: Store,
): () => void {
  const follow: Follow = (link) => {
    const id = link && artworkIdIn(link);
    if (!id) return;
    dismissOverlays();
    if (store.getState().artworks.has(id)) {
      const action = navigation.getCurrentRoute()?.name === 'Artwork' ? 'replace' : 'push';
      navigation.dispatch(StackActions[action]('Artwork', { id }));
    } else {
      navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
      toast('That piece is no longer in your library.', { tone: 'info' });
    }
  };
  followLaunchLink(follow);
  const listener = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => listener.remove();
}
