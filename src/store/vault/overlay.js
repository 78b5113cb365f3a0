import {weakMapMemoize} from '@reduxjs/toolkit';
import {canCreateRecord, getWrittenFields} from '@spritzfolk/rules/vaultWrites';

// Memoized so that a record keeps its identity while other writes come and go.
const applyWrite = weakMapMemoize((write, record) => ({
  ...record,
  id: write.recordId,
  ...getWrittenFields(write),
}));

/** The records as they will be once the server accepts `writes`. */
export function overlayWrites(recordsById, writes) {
  if (writes.length === 0) {
    return recordsById;
  }
  const result = {...recordsById};
  for (const write of writes) {
    const record = result[write.recordId];
    if (record || canCreateRecord(write)) {
      result[write.recordId] = applyWrite(write, record);
    }
  }
  return result;
}
