// Copies tesseract.js's runtime files to dev/public/. Without them it would load them from a CDN.
const { copyFileSync, mkdirSync } = require("node:fs");
const path = require("node:path");

const ASSET_MODULE_PATHS = [
  "tesseract.js/dist/worker.min.js",
  // The worker selects the core that matches the browser's SIMD support.
  "tesseract.js-core/tesseract-core-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

const outputDirectory = path.join(module.path, "public", "recognition");
mkdirSync(outputDirectory, { recursive: true });
for (const modulePath of ASSET_MODULE_PATHS) {
  copyFileSync(require.resolve(modulePath), path.join(outputDirectory, path.basename(modulePath)));
}
