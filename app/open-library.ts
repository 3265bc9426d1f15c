import { openPegline, type Pegline } from '@/core/pegline';
import type { CoreServices } from '@/core/services';

const libraries = new WeakMap<CoreServices, Promise<Pegline>>();

/**
 * Android mounts the app afresh, say after a change of text size, while its JavaScript lives on. A second open
 * library would then take the first one's new files for leftovers, and sweep them away.
 */
export function openLibraryOnce(services: CoreServices): Promise<Pegline> {
  const library = libraries.get(services) ?? openPegline(services);
  libraries.set(services, library);
  library.catch(() => libraries.delete(services));
  return library;
}
