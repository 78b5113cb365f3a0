import {InvalidInputError} from '../../../core/errors.js';
import {decodeSheet, readTable} from './table.js';

/** An error loses its class between threads, so a refusal is returned as data. */
export default function readSheetSource({bytes, text}) {
  try {
    return {table: readTable(text ?? decodeSheet(Buffer.from(bytes)))};
  } catch (error) {
    if (error instanceof InvalidInputError) {
      return {errorMessage: error.message};
    }
    throw error;
  }
}
