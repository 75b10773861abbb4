// Exports the iOS and Android release bundles, and fails if either contains development or test code.
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import { findDevelopmentPaths, type SourceMap } from './bundleSources';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];

function exportBundles(): void {
  // A bytecode source map omits JSON modules, and the Hermes compiler does not run on Arm Linux.
  execSync(`expo export --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`, { stdio: 'inherit' });
}

function readSourceMaps(platform: string): SourceMap[] {
  const pattern = `${OUTPUT_DIRECTORY}/**/${platform}/*.map`;
  const filePaths = globSync(pattern);
  if (filePaths.length === 0) {
    throw new Error(`No source map matches ${pattern}`);
  }
  return filePaths.map((filePath) => JSON.parse(readFileSync(filePath, 'utf8')) as SourceMap);
}

exportBundles();

for (const platform of PLATFORMS) {
  const developmentPaths = readSourceMaps(platform).flatMap(findDevelopmentPaths);
  if (developmentPaths.length > 0) {
    console.error(`The ${platform} bundle contains development files: ${developmentPaths.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} bundle contains no development files.`);
  }
}
