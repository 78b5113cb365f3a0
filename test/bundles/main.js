// Builds each platform's release bundle and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/bundles');
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench', 'server'];
const SERVER_URL = 'https://api.example.com';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, filePath) {
  const manifestUrl = import.meta.resolve(`${packageName}/package.json`);
  return fileURLToPath(new URL(filePath, manifestUrl));
}

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: {...process.env, SPRITZFOLK_SERVER_URL: SERVER_URL},
    },
  );
}

function checkBundle(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`));
  const sourcePaths = sources.map(source =>
    path.relative(REPOSITORY_ROOT, source),
  );
  assert.ok(
    sourcePaths.includes('App.jsx'),
    `${bundlePath}.map does not list App.jsx`,
  );
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `${bundlePath} must not contain ${forbiddenPaths.join(', ')}`,
  );
  assert.ok(
    readFileSync(bundlePath).includes(SERVER_URL),
    `SPRITZFOLK_SERVER_URL is not inlined in ${bundlePath}`,
  );
}

function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  checkBundle(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
