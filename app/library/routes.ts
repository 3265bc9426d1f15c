import { ArtworkScreen } from '../artwork/artwork-screen';
import { ChildrenScreen } from '../children/children-screen';
import { Tabs } from '../navigation/tabs';

/** The first of these is where the app opens. */
export const libraryRoutes = { Tabs, Artwork: ArtworkScreen, Children: ChildrenScreen };
