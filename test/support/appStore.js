import {createReceiptAuthority} from '../../dev/server/receiptAuthority.js';
import {createTransaction} from '../../dev/server/storeEvents.js';

export const authority = await createReceiptAuthority();

/** Makes a test server trust `authority`. */
export const APP_STORE_VARIABLES = {
  APP_STORE_ROOT_CERTIFICATE: authority.rootCertificate,
};

export async function createReceipt(
  transaction = createTransaction('monthly'),
) {
  return {
    store: 'appStore',
    token: await authority.signTransaction(transaction),
  };
}
