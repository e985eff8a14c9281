// Builds dist/sw.js, the service worker that lets the web version start with no network.

const { version: mapLibreVersion } = require('maplibre-gl/package.json');

module.exports = {
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,mjs,css,ttf,png,svg,ico,json,geojson}'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // These names hold a content hash, so the copy in the HTTP cache is good.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  // MapLibreSurface asks for its worker by version, and a stored file matches only its exact URL.
  modifyURLPrefix: { 'maplibre-gl-worker.mjs': `maplibre-gl-worker.mjs?v=${mapLibreVersion}` },
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  // A page always comes from the network when there is one, so a release shows at the next load.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      // Workbox's NetworkFirst would keep old pages, whose scripts a later release has removed.
      handler: async ({ request }) => {
        const timeout = new Promise((resolve) => setTimeout(resolve, 4000));
        const network = fetch(request);
        const response = await Promise.race([network, timeout]).catch(() => undefined);
        if (response && response.status < 500) return response;
        return (await self.caches.match('index.html', { ignoreSearch: true })) ?? network;
      },
    },
  ],
};
