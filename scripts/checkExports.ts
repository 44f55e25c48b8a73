// Checks that the iOS and Android exports contain no development code and are within the size limit.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist/native';
const MAX_BUNDLE_BYTES = 6_800_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\/|\.test\.tsx?$/;

type PlatformExport = { bundle: string; assets: { path: string }[] };

function readExportedJson<T>(file: string): T {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), 'utf8'));
}

function getTotalSize(files: string[]): number {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(EXPORT_DIRECTORY, file)).size);
  return sizes.reduce((total, size) => total + size, 0);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  // Without this, a change in the format of the paths would make the next check pass vacuously.
  if (!sources.includes('/src/Root.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/Root.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  }
  const bundleSize = getTotalSize([bundle]);
  const assetSize = getTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${formatSize(bundleSize)}, assets ${formatSize(assetSize)}`);
  if (bundleSize > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle is over the limit of ${formatSize(MAX_BUNDLE_BYTES)}`);
  }
}

const { fileMetadata } = readExportedJson<{
  fileMetadata: Record<'ios' | 'android', PlatformExport>;
}>('metadata.json');

checkExport('ios', fileMetadata.ios);
checkExport('android', fileMetadata.android);
