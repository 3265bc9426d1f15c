import { Tabs } from '../navigation/tabs';

/** The first of these is where the app opens. */
export const libraryRoutes = { Tabs };
