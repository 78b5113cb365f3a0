import {finished} from 'node:stream';

import {ApiError} from './errors.js';

/**
 * Bounds the request bodies that a feature holds in memory at once.
 * @returns An `onRequest` hook that throws 503 past `budgetBytes`. A body of
 *   unknown length counts as `maxBodyBytes`.
 */
export function limitBufferedBytes({budgetBytes, maxBodyBytes}) {
  let reservedBytes = 0;
  return async function reserveBodyBytes(request, reply) {
    const declaredBytes = Number(request.headers['content-length'] ?? Infinity);
    const bodyBytes = Math.min(declaredBytes, maxBodyBytes);
    if (reservedBytes + bodyBytes > budgetBytes) {
      throw new ApiError(
        503,
        'busy',
        'Spritzfolk is busy right now. Try again in a moment.',
      );
    }
    reservedBytes += bodyBytes;
    finished(reply.raw, () => {
      reservedBytes -= bodyBytes;
    });
  };
}
