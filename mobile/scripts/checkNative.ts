// Runs the steps of a native release build that need neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import * as v from 'valibot';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BYTECODE_BYTES = 6_000_000;
const EXAMPLE_API_URL = 'https://api.wayside.example';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const ROOT_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const AUTOLINKING_SCRIPT = 'expo/bin/autolinking';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runPackageScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: EXAMPLE_API_URL },
    encoding: 'utf8',
  });
}

function runAutolinking<TOutput>(args: string[], schema: v.GenericSchema<TOutput>): TOutput {
  return v.parse(schema, JSON.parse(runPackageScript(AUTOLINKING_SCRIPT, [...args, '--json'])));
}

/** `verify` exits with 0 even when it finds duplicates, so its output is checked. */
function checkDuplicateModules(): void {
  const { duplicates } = runAutolinking(
    ['verify'],
    v.object({ duplicates: v.array(v.object({ name: v.string() })) }),
  );
  const names = duplicates.map(({ name }) => name);
  assert(names.length === 0, `Native modules are installed more than once: ${names.join(', ')}`);
}

function checkAutolinking(platform: Platform): void {
  const reactNativeConfig = runAutolinking(
    ['react-native-config', '--platform', platform],
    v.object({ dependencies: v.record(v.string(), v.unknown()) }),
  );
  const expoConfig = runAutolinking(
    ['resolve', '--platform', platform === 'ios' ? 'apple' : platform],
    v.object({ modules: v.array(v.object({ packageName: v.string() })) }),
  );
  const linkedNames = new Set([
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ]);
  const unlinkedNames = Object.keys(dependencies).filter(
    (name) => existsSync(path.join(PACKAGES_DIRECTORY, name, platform)) && !linkedNames.has(name),
  );
  assert(unlinkedNames.length === 0, `${platform} does not link: ${unlinkedNames.join(', ')}`);
  console.log(`${platform}: autolinking found ${linkedNames.size} packages`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter((entry) => entry.isFile()).length;
  assert(fileCount > 0, `${platform} codegen wrote no files`);
  console.log(`${platform}: codegen wrote ${fileCount} files`);
}

/** Returns the path of the bundle. Its source map is at the same path plus ".map". */
function buildBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runPackageScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function checkBundleContents(platform: Platform, bundlePath: string): void {
  const { sources } = v.parse(
    v.object({ sources: v.array(v.string()) }),
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  const entryPath = path.join(MOBILE_DIRECTORY, 'index.js');
  assert(sources.includes(entryPath), `The ${platform} source map does not list ${entryPath}`);

  const devDirectory = path.join(ROOT_DIRECTORY, 'dev', path.sep);
  const devSources = sources.filter((source) => source.startsWith(devDirectory));
  assert(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}`);
  assert(
    readFileSync(bundlePath, 'utf8').includes(EXAMPLE_API_URL),
    `The ${platform} bundle does not contain the value of EXPO_PUBLIC_API_URL`,
  );
  console.log(`${platform}: the bundle has ${sources.length} modules, none from dev/`);
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  const args = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(path.join(PACKAGES_DIRECTORY, hermescPath), args);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: the Hermes bytecode is ${(byteCount / 1e6).toFixed(2)} MB`);
  assert(
    byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes; received ${byteCount}`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'wayside-native-'));
try {
  checkDuplicateModules();
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, path.join(temporaryDirectory, platform, 'codegen'));
    const bundlePath = buildBundle(platform, path.join(temporaryDirectory, platform, 'bundle'));
    checkBundleContents(platform, bundlePath);
    checkBytecode(platform, bundlePath);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
