const PREFIX = 'file.';

/** What an original or a recording is called in the cloud. */
export const cloudNameOf = (path: string): string => PREFIX + path.replace('/', '.');

/** Undefined for the name of anything but an original or a recording. */
export const pathNamed = (name: string): string | undefined =>
  name.startsWith(PREFIX) ? name.slice(PREFIX.length).replace('.', '/') : undefined;
