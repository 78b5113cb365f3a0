// The API of react-native-file-access, over directories that are new for each test.
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

const rootDirectory = `${tmpdir()}/spritzfolk-${randomUUID()}`;

export const Dirs = {
  CacheDir: `${rootDirectory}/cache`,
  DocumentDir: `${rootDirectory}/documents`,
};

function removeScheme(uri) {
  return uri.replace('file://', '');
}

export const FileSystem = {
  exists: async path => existsSync(path),
  ls: path => fs.readdir(path),
  // As on Android, it rejects if the directory exists.
  mkdir: path => fs.mkdir(path),
  mv: (source, target) => fs.rename(removeScheme(source), target),
  readFile: path => fs.readFile(removeScheme(path), 'utf8'),
  unlink: path => fs.rm(path, {recursive: true}),
  writeFile: (path, text) => fs.writeFile(path, text),
};

beforeEach(async () => {
  await fs.mkdir(Dirs.CacheDir, {recursive: true});
  await fs.mkdir(Dirs.DocumentDir);
});

afterEach(() => fs.rm(rootDirectory, {recursive: true}));
