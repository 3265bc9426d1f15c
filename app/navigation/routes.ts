import { AlbumScreen } from '../albums/album-screen';
import { ArtworkScreen } from '../artwork/artwork-screen';
import { BackupScreen } from '../backup/backup-screen';
import { BookEditorScreen } from '../books/book-editor-screen';
import { BookPreviewScreen } from '../books/book-preview-screen';
import { BookReadyScreen } from '../books/book-ready-screen';
import { ChildrenScreen } from '../children/children-screen';
import { RecentlyDeletedScreen } from '../deleted/recently-deleted-screen';
import { ExhibitionScreen } from '../exhibitions/exhibition-screen';
import { SlideshowScreen } from '../exhibitions/slideshow-screen';
import { OnboardingScreen, useIsFirstLaunch } from '../onboarding/onboarding-screen';
import { ScannerScreen } from '../scanner/camera/scanner-screen';
import { CropScreen, RecropScreen } from '../scanner/crop/crop-screens';
import { CutOutScreen } from '../scanner/cut-out/cut-out-screen';
import { LabelScreen } from '../scanner/labels/label-screen';
import { ReviewScreen } from '../scanner/review/review-screen';
import { UpgradeScreen } from '../upgrade/upgrade-screen';
import { Tabs } from './tabs';

/** A sideways drag belongs to the art, so iOS goes back only from the screen's edge. */
const EDGE_BACK_ONLY = { fullScreenGestureEnabled: false };
/** A swipe drags a corner or turns to another piece, so it can't also mean Back. */
const NO_SWIPE_BACK = { gestureEnabled: false };

/** Every screen. The first that is available is where the app opens. */
export const routes = {
  Onboarding: { if: useIsFirstLaunch, screen: OnboardingScreen },
  Tabs,
  Artwork: { screen: ArtworkScreen, options: EDGE_BACK_ONLY },
  Album: { screen: AlbumScreen, options: EDGE_BACK_ONLY },

  Scanner: ScannerScreen,
  Review: ReviewScreen,
  Label: LabelScreen,
  Crop: { screen: CropScreen, options: NO_SWIPE_BACK },
  CutOut: { screen: CutOutScreen, options: NO_SWIPE_BACK },
  Recrop: { screen: RecropScreen, options: NO_SWIPE_BACK },

  BookEditor: BookEditorScreen,
  BookPreview: BookPreviewScreen,
  BookReady: BookReadyScreen,

  Exhibition: ExhibitionScreen,
  Slideshow: {
    screen: SlideshowScreen,
    options: { ...NO_SWIPE_BACK, animation: 'fade', autoHideHomeIndicator: true, orientation: 'default' },
  },

  Children: ChildrenScreen,
  Backup: BackupScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  Upgrade: UpgradeScreen,
} as const;
