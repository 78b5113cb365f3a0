import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as generateUuid} from 'uuid';

const DIRECTORY_NAME = 'picked-media';
const DIRECTORY = `${Dirs.DocumentDir}/${DIRECTORY_NAME}`;

// An iOS update moves the app's container, so a saved draft cannot hold an
// absolute path. Image expands "~" to the current container.
const URI_PREFIX = Platform.select({
  ios: `~/Documents/${DIRECTORY_NAME}`,
  android: `file://${DIRECTORY}`,
});

export function getAssetPath({name}) {
  return `${DIRECTORY}/${name}`;
}

/**
 * Moves a file out of the temporary directory, which the system may empty while
 * a draft still refers to it.
 * @returns {Promise<import('../DeviceContext').Asset>}
 */
export async function storeAsset(sourceUri, {kind, mimeType, extension}) {
  const name = `${generateUuid()}.${extension}`;
  if (!(await FileSystem.exists(DIRECTORY))) {
    await FileSystem.mkdir(DIRECTORY);
  }
  await FileSystem.mv(sourceUri, getAssetPath({name}));
  return {kind, uri: `${URI_PREFIX}/${name}`, name, mimeType};
}

export async function deleteAssetsExcept(retainedAssets) {
  if (!(await FileSystem.exists(DIRECTORY))) {
    return;
  }
  const retainedNames = new Set(retainedAssets.map(asset => asset.name));
  for (const name of await FileSystem.ls(DIRECTORY)) {
    if (!retainedNames.has(name)) {
      await FileSystem.unlink(getAssetPath({name}));
    }
  }
}
