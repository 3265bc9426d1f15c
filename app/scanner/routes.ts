import { ScannerScreen } from './camera/scanner-screen';
import { CropScreen, RecropScreen } from './crop/crop-screens';
import { ReviewScreen } from './review/review-screen';

/** A swipe back would fight with dragging a corner. */
const options = { gestureEnabled: false };

export const scannerRoutes = {
  Scanner: ScannerScreen,
  Review: ReviewScreen,
  Crop: { screen: CropScreen, options },
  Recrop: { screen: RecropScreen, options },
};
