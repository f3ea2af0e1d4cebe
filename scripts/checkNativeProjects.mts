// Runs the steps of a phone build that need neither Gradle nor Xcode: autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/codegen';
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const EXPECTED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'];

interface NativeDependency {
  name: string;
  root: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

function runReactNative(...args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
  });
}

function checkCodegen(dependencies: NativeDependency[], platform: 'android' | 'ios'): void {
  const outputPath = path.resolve(OUTPUT_DIRECTORY, platform);
  rmSync(outputPath, { recursive: true, force: true });
  runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
  const fileNames = readdirSync(outputPath, { recursive: true, withFileTypes: true }).map(
    file => file.name,
  );
  const specNames = dependencies.flatMap(
    ({ root }) =>
      JSON.parse(readFileSync(`${root}/package.json`, 'utf8')).codegenConfig?.name ?? [],
  );
  // A library with modules gets a header; on iOS, one with only components gets a directory.
  const missingNames = specNames.filter(
    name => !fileNames.includes(`${name}.h`) && !fileNames.includes(name),
  );
  assert.deepEqual(
    missingNames,
    [],
    `codegen for ${platform} wrote nothing for ${missingNames.join(', ')}`,
  );
  console.log(
    `${platform}: ${dependencies.length} libraries linked, ${specNames.length} specs generated`,
  );
}

/** Fails when a library adds a permission that the app's manifest does not remove. */
function checkAndroidPermissions(dependencies: NativeDependency[]): void {
  const declarations = [
    'android/app',
    ...dependencies.map(({ platforms }) => platforms.android?.sourceDir),
  ]
    .map(directory => `${directory}/${MANIFEST_PATH}`)
    .filter(existsSync)
    .flatMap(manifestPath => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*\.([A-Z_]+)"[^>]*>/g),
    ]);
  const permissions = new Set(declarations.map(([, name]) => name));
  declarations
    .filter(([element]) => element.includes('tools:node="remove"'))
    .forEach(([, name]) => permissions.delete(name));
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

/** Gradle and the crash report read the version from app.json, which Xcode cannot. */
function checkIosVersion(): void {
  const { version } = JSON.parse(readFileSync('app.json', 'utf8'));
  const project = readFileSync('ios/Firmhand.xcodeproj/project.pbxproj', 'utf8');
  const versions = new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g));
  assert.deepEqual(
    [...versions],
    [version],
    `MARKETING_VERSION must be ${version}, as in app.json`,
  );
}

checkIosVersion();
const nativeDependencies = Object.values<NativeDependency>(
  JSON.parse(runReactNative('config')).dependencies,
);
assert.ok(nativeDependencies.length > 0, 'autolinking found no library');
for (const { name, platforms } of nativeDependencies) {
  assert.ok(platforms.android && platforms.ios, `${name} is not linked on both platforms`);
}
checkAndroidPermissions(nativeDependencies);
checkCodegen(nativeDependencies, 'android');
checkCodegen(nativeDependencies, 'ios');
