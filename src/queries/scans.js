import {sendRequest} from './client';
import {uploadFile} from './uploads';

export function createScan(filePart, onProgress) {
  return uploadFile('/scans', filePart, onProgress);
}

/** Resolves to the account, with the scan counted. */
export function confirmScan(scanId, fragranceId) {
  return sendRequest({
    method: 'POST',
    url: `/scans/${scanId}/confirm`,
    data: {fragranceId},
  });
}
