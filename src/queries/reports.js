import {sendRequest} from './client';

/** @param report `{reason}` with either `postId` or `userId`. */
export function createReport(report) {
  return sendRequest({method: 'POST', url: '/reports', data: report});
}
