export const FREE_SCAN_LIMIT = 5;
export const MAX_SCAN_CANDIDATES = 5;
export const SCAN_LIMIT_MESSAGE = `You’ve used your ${FREE_SCAN_LIMIT} free scans. With Pro they’re unlimited.`;

/** Infinity for a Pro member. */
export function countRemainingScans({pro, scansUsed}) {
  return pro.active ? Infinity : Math.max(FREE_SCAN_LIMIT - scansUsed, 0);
}
