import {
  FORMAT_LABELS,
  formatSize,
  STATUS_LABELS,
} from '@spritzfolk/rules/bottles';
import {formatMoney} from '@spritzfolk/rules/money';

import {convertToBottle} from './drafts';

/** The row as the member wrote it: "Dior Sauvage EDP". */
export function describeRow({house, name, privateFields}) {
  return [house, name, privateFields?.concentration].filter(Boolean).join(' ');
}

/** "Decant · 10 ml · 80% · $25.00" */
export function describeBottle(draft) {
  const {format, status, sizeMl, fillPct, purchasePrice, currency} =
    convertToBottle(draft);
  return [
    status !== 'owned' && STATUS_LABELS[status],
    format !== 'bottle' && FORMAT_LABELS[format],
    formatSize(sizeMl) + (draft.sizeMl === null ? ' assumed' : ''),
    draft.fillPct !== null && `${fillPct}%`,
    purchasePrice !== null && formatMoney(purchasePrice, currency),
  ]
    .filter(Boolean)
    .join(' · ');
}
