import type { IconName } from '@/components/ui/icon';
import { BINDINGS } from '@/core/books/binding';
import type { CoverDesign, ExportKind, Template } from '@/core/storage/records';

export interface Named {
  name: string;
  detail?: string;
  icon: IconName;
}

export const TEMPLATES: Record<Template, Named> = {
  minimal: { name: 'Minimal', detail: 'One a page', icon: 'image-outline' },
  gallery: { name: 'Gallery', detail: 'By shape', icon: 'images-outline' },
  grid: { name: 'Grid', detail: 'Four a page', icon: 'grid-outline' },
  timeline: { name: 'Timeline', detail: 'By date', icon: 'calendar-outline' },
};

export const COVER_DESIGNS: Record<CoverDesign, Named> = {
  single: { name: 'One piece', icon: 'image-outline' },
  mosaic: { name: 'Mosaic', icon: 'apps-outline' },
  line: { name: 'On a line', icon: 'git-commit-outline' },
};

export const EXPORT_KINDS: Record<ExportKind, Named> = {
  hardcover: { name: BINDINGS.hardcover.name, detail: 'To give, and to keep for years', icon: 'book' },
  paperback: {
    name: BINDINGS.paperback.name,
    detail: 'Lighter, and costs less to print',
    icon: 'book-outline',
  },
  booklet: {
    name: BINDINGS.booklet.name,
    detail: 'Stapled, for a handful of pieces',
    icon: 'newspaper-outline',
  },
  pages: { name: 'Pages only', detail: 'To print at home', icon: 'document-outline' },
  withCover: { name: 'With cover', detail: 'One file, to send as it is', icon: 'documents-outline' },
};

export const ORIENTATIONS = { upright: 'Upright', landscape: 'Landscape' };

export const orientationOf = ({ landscape }: { landscape: boolean }): keyof typeof ORIENTATIONS =>
  landscape ? 'landscape' : 'upright';
