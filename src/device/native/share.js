import {Platform, Share} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import FileShare from 'react-native-share';

export async function shareLink({title, url}) {
  // Android's share sheet ignores `url`.
  await Share.share(
    Platform.select({ios: {url}, android: {title, message: url}}),
    {subject: title},
  );
}

export async function shareTextFile({name, mimeType, text}) {
  // The cache is the only app directory that the library's FileProvider exposes.
  const path = `${Dirs.CacheDir}/${name}`;
  try {
    await FileSystem.writeFile(path, text);
    await FileShare.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
  } catch (error) {
    throw new Error('Couldn’t share the file. Try again.', {cause: error});
  }
}
