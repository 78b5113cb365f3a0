import {sendRequest} from './client';
import {uploadFile} from './uploads';

export function previewSheetFile(filePart) {
  return uploadFile('/vault/import/preview', filePart);
}

export function previewSheetText(text) {
  return sendRequest({
    method: 'POST',
    url: '/vault/import/preview-text',
    data: {text},
  });
}
