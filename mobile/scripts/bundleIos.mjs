import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'main.js');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, 'main.jsbundle');

const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|e2e|benchmarks)[\\/]|^src[\\/].*\.test\.tsx?$/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(command, args) {
  execFileSync(command, args, { cwd: APP_DIRECTORY, stdio: 'inherit' });
}

/** Uses the options of Xcode's release build, which leaves minification to Hermes. */
function writeBundle() {
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

function listBundledModules() {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return sources.map(source => path.relative(APP_DIRECTORY, path.resolve(APP_DIRECTORY, source)));
}

function compileBundle() {
  const compilerDirectory = path.join(getPackageDirectory('hermes-compiler'), 'hermesc');
  const compilerPath = path.join(compilerDirectory, HERMESC_PATHS[process.platform]);
  // `-w` hides one warning for each global that React Native defines at run time.
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH]);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
writeBundle();

const modules = listBundledModules();
const developmentModules = modules.filter(module => DEVELOPMENT_MODULE_PATTERN.test(module));
if (developmentModules.length > 0) {
  throw new Error(`The release bundle holds development code: ${developmentModules.join(', ')}`);
}

compileBundle();
const sizeMb = (statSync(BYTECODE_PATH).size / 1e6).toFixed(1);
console.log(`${BYTECODE_PATH}: ${modules.length} modules, ${sizeMb} MB of Hermes bytecode`);
