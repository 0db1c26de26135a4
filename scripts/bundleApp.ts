import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXPO_CLI_PATH, OFFLINE_VARIABLES } from './expoCli';

const OUTPUT_DIRECTORY = 'dist';
const TARGET_MEGABYTES = 7;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(preview|test|e2e|scripts|benchmarks|node_modules\/(sql\.js|react-native-web))\//;

/** The Hermes compiler has no Linux build for Arm. */
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.tsx')) {
    throw new Error(`${bundlePath}.map lacks /index.tsx, so its source paths cannot be checked`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentModules.join(', ')}`);
  }

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  const size = hasHermesCompiler
    ? `${megabytes} MB of Hermes bytecode (target: at most ${TARGET_MEGABYTES} MB)`
    : `${megabytes} MB of JavaScript (bytecode is not measured on ${process.arch})`;
  console.log(`${platform}: ${size}, no stand-in or sample data in ${sources.length} modules`);
}

const bytecodeFlags = hasHermesCompiler ? [] : ['--no-bytecode'];
execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps', ...bytecodeFlags],
  { env: { ...process.env, ...OFFLINE_VARIABLES }, stdio: 'inherit' },
);

const metadata: ExportMetadata = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
