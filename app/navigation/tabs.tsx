import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlbumsScreen } from '../albums/albums-screen';
import { BooksScreen } from '../books/books-screen';
import { ExhibitionsScreen } from '../exhibitions/exhibitions-screen';
import { LibraryScreen } from '../library/library-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Library: LibraryScreen,
    Albums: AlbumsScreen,
    Books: BooksScreen,
    Exhibitions: ExhibitionsScreen,
    Settings: SettingsScreen,
  },
});
