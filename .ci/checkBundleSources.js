// Usage: node .ci/checkBundleSources.js EXPORT_DIRECTORY
// Fails when an exported bundle contains a module that is not part of the app.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|benchmarks|server)\/|\.test\.tsx?$/;
const ENTRY_SOURCE = '/index.ts';

function readBundleSources(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

for (const platform of PLATFORMS) {
  const sources = readBundleSources(path.join(process.argv[2], '_expo/static/js', platform));
  // Without this, a change in the format of the paths would make the check pass on anything.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, all production code`);
}
