import {ApiError} from '../../core/errors.js';

export class UnverifiedNotificationError extends ApiError {
  constructor() {
    super(
      403,
      'unverified_notification',
      'The store didn’t sign this notification.',
    );
  }
}
