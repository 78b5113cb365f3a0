import {randomUUID} from 'node:crypto';

import {countRemainingScans, SCAN_LIMIT_MESSAGE} from '@spritzfolk/rules/scans';

import {serializeAccount} from './accounts.js';
import {createError, getById} from './errors.js';

function assertCanScan(viewer) {
  if (countRemainingScans(viewer) === 0) {
    throw createError(403, 'pro_required', SCAN_LIMIT_MESSAGE);
  }
}

/** Reads no photo: every scan gives `state.scanResult`, which a test may change. */
export function registerScanRoutes(app, state) {
  const scans = [];
  state.scanResult = {
    candidates: state.fragrances.slice(0, 1),
    isNameRead: true,
    sizeMl: 50,
  };

  app.post('/scans', ({viewer}) => {
    assertCanScan(viewer);
    const id = randomUUID();
    scans.push({id, isConfirmed: false});
    return {id, ...state.scanResult};
  });

  app.post('/scans/:id/confirm', ({viewer, params}) => {
    const scan = getById(scans, params.id, 'scan');
    if (!scan.isConfirmed) {
      assertCanScan(viewer);
      scan.isConfirmed = true;
      viewer.scansUsed += viewer.pro.active ? 0 : 1;
    }
    return serializeAccount(state, viewer);
  });
}
