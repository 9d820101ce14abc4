const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist/phones';
const MAX_BUNDLE_BYTES = 7_000_000;
const PREVIEW_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|server)\/|node_modules\/(pigeon-maps|react-native-web)\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { sources } = readJson(`${bundle}.map`);
  const previewSources = sources.filter((source) => PREVIEW_SOURCE_PATTERN.test(source));
  assert.deepEqual(previewSources, [], `The ${platform} bundle must contain no dev or test code`);

  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundle));
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, found ${size}`,
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
