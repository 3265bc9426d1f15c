import { BookEditorScreen } from './book-editor-screen';
import { BookPreviewScreen } from './book-preview-screen';
import { BookReadyScreen } from './book-ready-screen';

export const bookRoutes = {
  BookEditor: BookEditorScreen,
  BookPreview: BookPreviewScreen,
  BookReady: BookReadyScreen,
};
