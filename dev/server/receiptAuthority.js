// @peculiar/x509 needs this polyfill loaded first.
import 'reflect-metadata';

import {randomUUID, subtle} from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {PRODUCT_IDS} from '@spritzfolk/rules/pro';
import {addYears} from 'date-fns/addYears';
import {SignJWT} from 'jose';

const KEY_ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const DER_NULL = new Uint8Array([5, 0]);
const APP = {bundleId: 'com.spritzfolk.app', environment: 'Sandbox'};

/** With no `issuer`, the certificate is self-signed. */
async function issueCertificate({name, issuer, isAuthority, markerOid}) {
  const keys = await subtle.generateKey(KEY_ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const subject = `CN=${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: addYears(Date.now(), -1),
    notAfter: addYears(Date.now(), 1),
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return {certificate, privateKey: keys.privateKey};
}

/**
 * Signs data in the App Store's formats, with keys that exist only in memory.
 * @param overrides `{intermediate?, leaf?}`: options of `issueCertificate`.
 */
export async function createReceiptAuthority(overrides = {}) {
  const root = await issueCertificate({name: 'Local root', isAuthority: true});
  const intermediate = await issueCertificate({
    name: 'Local intermediate',
    issuer: root,
    isAuthority: true,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'Local receipt signer',
    issuer: intermediate,
    isAuthority: false,
    markerOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );
  let lastSignedDate = 0;

  function signPayload(payload) {
    // The server orders reports by this date, so no two may share it.
    lastSignedDate = Math.max(Date.now(), lastSignedDate + 1);
    return new SignJWT({signedDate: lastSignedDate, ...payload})
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(leaf.privateKey);
  }

  /** Takes the fields of a transaction, with `plan` in place of `productId`. */
  function signTransaction({plan, ...fields}) {
    return signPayload({...APP, productId: PRODUCT_IDS[plan], ...fields});
  }

  /** Resolves to the body of a server notification. */
  async function signNotification(notificationType, transaction, renewalInfo) {
    const data = {
      ...APP,
      signedTransactionInfo: await signTransaction(transaction),
      signedRenewalInfo: await signPayload({
        autoRenewStatus: 1,
        ...renewalInfo,
      }),
    };
    return {
      signedPayload: await signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        data,
      }),
    };
  }

  const rootCertificate = root.certificate.toString('pem');
  return {
    rootCertificate,
    /** The environment variables with which a server accepts these receipts. */
    serverVariables: {
      APP_STORE_ROOT_CERTIFICATE: rootCertificate,
      ACCEPT_SANDBOX_PURCHASES: 'true',
    },
    signPayload,
    signTransaction,
    signNotification,
  };
}
