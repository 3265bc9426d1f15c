import { AlbumScreen } from '../albums/album-screen';
import { ArtworkScreen } from '../artwork/artwork-screen';
import { ChildrenScreen } from '../children/children-screen';
import { Tabs } from '../navigation/tabs';
import { OnboardingScreen, useIsFirstLaunch } from '../onboarding/onboarding-screen';

/** On these a sideways drag belongs to the art, so iOS goes back only from the screen's edge. */
const EDGE_BACK_ONLY = { fullScreenGestureEnabled: false };

/** The first of these that is available is where the app opens. */
export const libraryRoutes = {
  Onboarding: { if: useIsFirstLaunch, screen: OnboardingScreen },
  Tabs,
  Artwork: { screen: ArtworkScreen, options: EDGE_BACK_ONLY },
  Album: { screen: AlbumScreen, options: EDGE_BACK_ONLY },
  Children: ChildrenScreen,
};
