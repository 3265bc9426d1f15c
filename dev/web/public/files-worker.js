// Gives each file in the stand-in document folder an address, as a phone's file:// does.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

async function read(names, range) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  const file = await (await folder.getFileHandle(names.at(-1))).getFile();
  if (!range) return new Response(file);

  // A player can seek only in a file that is served from any byte on.
  const start = Number(/\d+/.exec(range)[0]);
  const headers = { 'Content-Range': `bytes ${start}-${file.size - 1}/${file.size}` };
  return new Response(file.slice(start), { status: 206, headers });
}

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || !pathname.startsWith('/documents/')) return;
  const names = pathname.slice(1).split('/').map(decodeURIComponent);
  const range = event.request.headers.get('Range');
  event.respondWith(read(names, range).catch(() => new Response(null, { status: 404 })));
});
