import {createReceiptAuthority} from '../../dev/server/receiptAuthority.js';
import {createTransaction} from '../../dev/server/storeEvents.js';

export const authority = await createReceiptAuthority();

export async function createReceipt(
  transaction = createTransaction('monthly'),
) {
  return {
    store: 'appStore',
    token: await authority.signTransaction(transaction),
  };
}
