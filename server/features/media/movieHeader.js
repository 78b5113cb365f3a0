// mediabunny ignores where an edit list ends, and does not expose this header.
import {open} from 'node:fs/promises';

import {UnsupportedMediaError} from './errors.js';

const MAX_BOXES_PER_PARENT = 100;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IS_64_BIT = 1;

async function readBytes(file, position, byteCount) {
  const {buffer} = await file.read({buffer: Buffer.alloc(byteCount), position});
  return buffer;
}

/** `start` and `end` are the file offsets of the box's payload. */
async function readBox(file, position) {
  const header = await readBytes(file, position, 16);
  const size = header.readUInt32BE(0);
  const type = header.toString('latin1', 4, 8);
  if (size === SIZE_IS_64_BIT) {
    const largeSize = Number(header.readBigUInt64BE(8));
    return {type, start: position + 16, end: position + largeSize};
  }
  const end = size === SIZE_TO_END_OF_FILE ? Infinity : position + size;
  return {type, start: position + 8, end};
}

async function findChildBox(file, parent, type) {
  let position = parent.start;
  for (let boxCount = 0; position < parent.end; boxCount++) {
    if (boxCount === MAX_BOXES_PER_PARENT) {
      throw new UnsupportedMediaError();
    }
    const box = await readBox(file, position);
    if (box.type === type) {
      return box;
    }
    position = box.end;
  }
  return null;
}

function parseDuration(movieHeader) {
  const version = movieHeader.readUInt8(0);
  return version === 1
    ? Number(movieHeader.readBigUInt64BE(24)) / movieHeader.readUInt32BE(20)
    : movieHeader.readUInt32BE(16) / movieHeader.readUInt32BE(12);
}

/**
 * The second at which a player stops an MP4 or QuickTime file. A lossless trim
 * leaves frames after it. Infinity if the header does not state one.
 */
export async function readMovieDuration(filePath) {
  const file = await open(filePath);
  try {
    const movie = await findChildBox(file, {start: 0, end: Infinity}, 'moov');
    // The header of a fragmented movie does not cover its fragments.
    if (await findChildBox(file, movie, 'mvex')) {
      return Infinity;
    }
    const {start} = await findChildBox(file, movie, 'mvhd');
    return parseDuration(await readBytes(file, start, 32)) || Infinity;
  } finally {
    await file.close();
  }
}
