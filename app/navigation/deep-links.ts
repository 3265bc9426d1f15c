import { StackActions, useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import once from 'lodash/once';
import { useEffect } from 'react';

import { dismissOverlays } from '@/components/ui/overlays';
import { toast } from '@/components/ui/toast';
import { artworkIdIn } from '@/core/links';
import { usePegline } from '@/hooks/pegline';

type Follow = (link: string | null) => void;

/** Only once: the navigator also starts afresh after a screen has thrown, and must not reopen that screen. */
const followLaunchLink = once((follow: Follow) => void Linking.getInitialURL().then(follow));

/** Opens the piece that a tapped widget names. */
export function DeepLinks(): null {
  const navigation = useNavigation();
  const { store } = usePegline();
  useEffect(() => {
    const follow: Follow = (link) => {
      const id = link && artworkIdIn(link);
      if (!id) return;
      dismissOverlays();
      if (store.getState().artworks.has(id)) {
        const action = navigation.getState()?.routes.at(-1)?.name === 'Artwork' ? 'replace' : 'push';
        navigation.dispatch(StackActions[action]('Artwork', { id }));
      } else {
        navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
        toast('That piece is no longer in your library.', { tone: 'info' });
      }
    };
    followLaunchLink(follow);
    const listener = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => listener.remove();
  }, [navigation, store]);
  return null;
}
