import {finished} from 'node:stream';

import {ApiError} from './errors.js';
import {RateLimitError} from './rateLimits.js';

function sumBytes(reservations) {
  return reservations.reduce((sum, {byteCount}) => sum + byteCount, 0);
}

/**
 * Bounds the request bodies that a feature holds in memory at once.
 * @returns An `onRequest` hook that throws 429 when one member's bodies exceed
 *   `maxBodyBytes`, and 503 when all members' bodies exceed `budgetBytes`. A
 *   body of unknown length counts as `maxBodyBytes`.
 */
export function limitBufferedBytes({budgetBytes, maxBodyBytes}) {
  const reservations = new Set();

  function assertReservationFits(reservation) {
    const allReservations = [...reservations, reservation];
    const memberReservations = allReservations.filter(
      ({memberId}) => memberId === reservation.memberId,
    );
    if (sumBytes(memberReservations) > maxBodyBytes) {
      throw new RateLimitError(
        'We’re still working on your last upload. Try again in a moment.',
      );
    }
    if (sumBytes(allReservations) > budgetBytes) {
      throw new ApiError(
        503,
        'busy',
        'Spritzfolk is busy right now. Try again in a moment.',
      );
    }
  }

  return async function reserveBodyBytes({headers, scope}, reply) {
    const declaredBytes = Number(headers['content-length'] ?? Infinity);
    const reservation = {
      memberId: scope.viewer.id,
      byteCount: Math.min(declaredBytes, maxBodyBytes),
    };
    assertReservationFits(reservation);
    reservations.add(reservation);
    finished(reply.raw, () => reservations.delete(reservation));
  };
}
