import {writeFile} from 'node:fs/promises';

import {API_REFERENCE_PATH, renderApiReference} from './render.js';

await writeFile(API_REFERENCE_PATH, await renderApiReference());
