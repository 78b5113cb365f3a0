import {Readable} from 'node:stream';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {PreviewRow} from './schemas.js';

const ROWS_PER_CHUNK = 100;

async function* generateJsonChunks({rows, ...summary}, serializeRow) {
  yield '{"rows":[';
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    const chunk = rows.slice(start, start + ROWS_PER_CHUNK).map(serializeRow);
    yield `${start > 0 ? ',' : ''}${chunk.join(',')}`;
    await yieldToEventLoop();
  }
  yield `],${JSON.stringify(summary).slice(1)}`;
}

/** Streams the body: 5,000 rows are megabytes, too slow to serialize in one turn. */
export function sendPreview(reply, preview) {
  const serializeRow = reply.compileSerializationSchema(PreviewRow);
  return reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(generateJsonChunks(preview, serializeRow)));
}
