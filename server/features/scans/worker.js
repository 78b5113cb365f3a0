// The entry point of the label reader's process.
import {getPriority, setPriority} from 'node:os';

import {ApiError} from '../../core/errors.js';
import {buildLabelIndex} from './matching/labelIndex.js';

// Yields to the API, yet is not starved while the API is busy.
const NICENESS = 5;

// A thread inherits its priority when it starts, so the models load afterwards.
setPriority(Math.max(getPriority(), NICENESS));
const {identifyLabel} = await import('./identification.js');

let cachedLibrary = null;

function getLabelIndex(libraryJson) {
  if (cachedLibrary?.json !== libraryJson) {
    const index = buildLabelIndex(JSON.parse(libraryJson));
    cachedLibrary = {json: libraryJson, index};
  }
  return cachedLibrary.index;
}

process.on('message', async ({photo, libraryJson}) => {
  try {
    process.send({
      result: await identifyLabel(photo, getLabelIndex(libraryJson)),
    });
  } catch (error) {
    // Any other error ends the process, and the next scan starts a new one.
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const {statusCode, code, message} = error;
    process.send({error: {statusCode, code, message}});
  }
});
