// Checks the output of `npm run export:native` for dev/ code and against the size budgets.
const assert = require("node:assert");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../dist");
const MAX_BYTECODE_BYTES = 4_800_000;
const MAX_ASSET_BYTES = 1_600_000;

const readJson = (filePath) =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), "utf8"));
const getFileSize = (filePath) =>
  statSync(path.join(EXPORT_DIRECTORY, filePath)).size;
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

for (const platform of ["ios", "android"]) {
  const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const bytecodeBytes = getFileSize(bundle);
  const assetBytes = assets.reduce(
    (sum, asset) => sum + getFileSize(asset.path),
    0,
  );
  console.log(
    `${platform}: bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)}`,
  );

  assert.ok(
    sources.includes("/App.js"),
    `The ${platform} source map does not list /App.js`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );
  assert.ok(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
  assert.ok(
    assetBytes <= MAX_ASSET_BYTES,
    `${platform} assets exceed ${MAX_ASSET_BYTES} bytes`,
  );
}
