import {describeSizeLimit} from '@spritzfolk/rules/media';

import {InvalidInputError, TooLargeError} from './errors.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export class FileTooLargeError extends TooLargeError {
  constructor(maxBytes) {
    super(describeSizeLimit(maxBytes));
  }
}

function rejectMalformedUpload(error) {
  // The multipart parser's errors are plain. File system errors have `syscall`.
  if (error.syscall) {
    throw error;
  }
  throw new InvalidInputError('The upload didn’t arrive whole. Try again.');
}

/**
 * Passes the request's multipart `file` stream to `consumeStream` and returns
 * its result. Throws 4xx for a missing, malformed or oversized file.
 */
export async function receiveFile(request, maxBytes, consumeStream) {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw new FileTooLargeError(maxBytes);
  }
  const part =
    request.isMultipart() &&
    (await request
      .file({limits: {fileSize: maxBytes}, throwFileSizeLimit: false})
      .catch(rejectMalformedUpload));
  if (part?.fieldname !== 'file') {
    throw new InvalidInputError('Choose a file to upload.');
  }
  const result = await consumeStream(part.file).catch(rejectMalformedUpload);
  if (part.file.truncated) {
    throw new FileTooLargeError(maxBytes);
  }
  return result;
}

/** As `receiveFile`, into one Buffer. */
export async function receiveFileBytes(request, maxBytes) {
  return Buffer.concat(
    await receiveFile(request, maxBytes, stream => stream.toArray()),
  );
}
