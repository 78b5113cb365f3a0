import {REQUEST_TIMEOUT_MS, sendRequest} from './client';

/**
 * Posts one file. A large upload may take any time while it makes progress.
 * @param filePart The result of `device.files.createUploadPart`.
 * @param onProgress Called with the fraction sent, from 0 to 1.
 */
export async function uploadFile(url, filePart, onProgress) {
  const form = new FormData();
  form.append('file', filePart);
  const controller = new AbortController();
  let timeoutId;
  const restartTimeout = () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  };

  restartTimeout();
  try {
    return await sendRequest({
      method: 'POST',
      url,
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({progress = 0}) {
        restartTimeout();
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

export function uploadMedia(filePart, onProgress) {
  return uploadFile('/media', filePart, onProgress);
}
