const fs = require('node:fs');
const path = require('node:path');

const LAND_SCALES = ['110m', '50m', '10m'];

/**
 * Copies the land shapes of world-atlas to assets/land. Metro would compile a .json file into the
 * bundle; under another extension it is an asset, which the web map fetches when it needs it.
 */
function copyLandShapes() {
  const outputDirectory = path.join(path.dirname(module.filename), '../assets/land');
  fs.mkdirSync(outputDirectory, { recursive: true });
  for (const scale of LAND_SCALES) {
    const content = fs.readFileSync(require.resolve(`world-atlas/land-${scale}.json`));
    const outputPath = path.join(outputDirectory, `land-${scale}.topojson`);
    // Rewriting an unchanged file would make a running Metro reload the app.
    const isCurrent = fs.existsSync(outputPath) && content.equals(fs.readFileSync(outputPath));
    if (!isCurrent) fs.writeFileSync(outputPath, content);
  }
}

module.exports = { copyLandShapes };
