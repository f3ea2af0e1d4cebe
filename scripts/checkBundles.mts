// Builds both release bundles, compiles them with hermesc and checks what they contain.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;
const SHIPPED_SOURCE = /^(src\/|node_modules\/|index\.js$|app\.json$|__prelude__$)/;
const DEVELOPMENT_SOURCE = /\.test\.tsx?$|^node_modules\/(react-native-web|react-dom)\//;
const HERMESC_BY_PLATFORM: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  const outputArgs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  // As in the native builds, the bundle is not minified: hermesc optimises it.
  const buildArgs = [
    '--platform',
    platform,
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--minify',
    'false',
  ];
  execFileSync('react-native', ['bundle', ...buildArgs, ...outputArgs], {
    env: { FIRMHAND_API_URL: 'https://firmhand.example', ...process.env },
  });
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`;
  const args = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath];
  const needsEmulator = process.platform === 'linux' && process.arch !== 'x64';
  execFileSync(needsEmulator ? 'qemu-x86_64' : hermesc, needsEmulator ? [hermesc, ...args] : args);
}

function findUnexpectedSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => !SHIPPED_SOURCE.test(source) || DEVELOPMENT_SOURCE.test(source));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);
  const unexpectedSources = findUnexpectedSources(bundlePath);
  if (unexpectedSources.length > 0) {
    throw new Error(
      `the ${platform} bundle holds development code: ${unexpectedSources.join(', ')}`,
    );
  }
  compileBundle(bundlePath, bytecodePath);
  const { size } = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode size ${size} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
