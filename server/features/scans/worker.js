// The entry point of the label reader's process.
import {getPriority, setPriority} from 'node:os';

import workerpool from 'workerpool';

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

workerpool.worker({
  identifyLabel: (photo, libraryJson) =>
    identifyLabel(photo, getLabelIndex(libraryJson)),
});
