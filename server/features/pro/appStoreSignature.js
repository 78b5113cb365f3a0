import {X509Certificate} from 'node:crypto';

import {decodeProtectedHeader, jwtVerify} from 'jose';

import {listExtensionOids} from './certificateExtensions.js';

// Apple's root also certifies keys that developers hold. These extensions mark
// the App Store's own: 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1.
const RECEIPT_SIGNER_OID = '2a864886f76364060b01';
const INTERMEDIATE_OID = '2a864886f76364060201';

function isIssuedBy(certificate, issuer) {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt({validFrom, validTo}, timestamp) {
  return Date.parse(validFrom) <= timestamp && timestamp <= Date.parse(validTo);
}

function isTrustedChain([leaf, intermediate, root], signedDate) {
  return (
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    listExtensionOids(intermediate).includes(INTERMEDIATE_OID) &&
    listExtensionOids(leaf).includes(RECEIPT_SIGNER_OID) &&
    [leaf, intermediate, root].every(certificate =>
      isValidAt(certificate, signedDate),
    )
  );
}

/** Resolves to the payload of a JWS that the App Store signed, or else to null. */
export async function verifySignedData(jws, rootCertificate) {
  try {
    // The third certificate is the sender's copy of the root, which proves nothing.
    const [leaf, intermediate] = decodeProtectedHeader(jws)
      .x5c.slice(0, 2)
      .map(
        base64 => new X509Certificate(Buffer.from(String(base64), 'base64')),
      );
    const {payload} = await jwtVerify(jws, leaf.publicKey, {
      algorithms: ['ES256'],
    });
    const chain = [leaf, intermediate, rootCertificate];
    return isTrustedChain(chain, payload.signedDate) ? payload : null;
  } catch {
    return null;
  }
}
