import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

// Android's file providers report a CSV file under any of several MIME types.
const FILE_TYPE = Platform.select({
  ios: 'public.text',
  android: types.allFiles,
});

/** A cloud provider's stream has no known length, which an upload needs. */
async function copyToCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
}

export async function pickSpreadsheet() {
  try {
    const [file] = await pick({type: FILE_TYPE});
    const name = file.name ?? 'Spreadsheet';
    return {
      kind: 'document',
      uri: await copyToCache(file.uri, name),
      name,
      // Android refuses to upload a part that has no type.
      mimeType: file.type ?? 'application/octet-stream',
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw new Error('Couldn’t open that file. Try another.', {cause: error});
  }
}
