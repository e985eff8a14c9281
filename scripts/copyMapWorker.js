const fs = require('node:fs');
const path = require('node:path');

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';

/** Metro cannot bundle MapLibre's worker, so the web version serves it from public/. */
function copyMapWorker(projectRoot) {
  fs.copyFileSync(
    require.resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`),
    path.join(projectRoot, 'public', WORKER_FILE_NAME),
  );
}

module.exports = { copyMapWorker };
