// Gives each file in the stand-in document folder an address, as a phone's file:// does.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

async function read(names) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  return new Response(await (await folder.getFileHandle(names.at(-1))).getFile());
}

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || !pathname.startsWith('/documents/')) return;
  const names = pathname.slice(1).split('/').map(decodeURIComponent);
  event.respondWith(read(names).catch(() => new Response(null, { status: 404 })));
});
