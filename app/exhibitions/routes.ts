import { ExhibitionScreen } from './exhibition-screen';
import { SlideshowScreen } from './slideshow-screen';

export const exhibitionRoutes = {
  Exhibition: ExhibitionScreen,
  Slideshow: {
    screen: SlideshowScreen,
    // A swipe turns to another piece, so it can't also mean Back.
    options: {
      animation: 'fade',
      gestureEnabled: false,
      autoHideHomeIndicator: true,
      orientation: 'default',
    },
  },
} as const;
