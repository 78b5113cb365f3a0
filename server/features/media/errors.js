import {ApiError} from '../../core/errors.js';

export class UnsupportedMediaError extends ApiError {
  constructor() {
    super(
      415,
      'unsupported_media',
      'That file can’t be read. Use a JPEG, PNG or WebP photo, or an MP4, MOV or WebM video.',
    );
  }
}

export class StorageUnavailableError extends ApiError {
  constructor(cause) {
    super(
      503,
      'storage_unavailable',
      'We can’t store photos and videos right now. Try again in a moment.',
      {cause},
    );
  }
}
