import { BookEditorScreen } from './book-editor-screen';

export const bookRoutes = { BookEditor: BookEditorScreen };
