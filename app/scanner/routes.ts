import { RecropScreen } from './recrop-screen';
import { ReviewScreen } from './review-screen';
import { ScannerScreen } from './scanner-screen';

export const scannerRoutes = { Scanner: ScannerScreen, Review: ReviewScreen, Recrop: RecropScreen };
