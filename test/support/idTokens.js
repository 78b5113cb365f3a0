import {generateKeyPairSync} from 'node:crypto';

import {SignJWT} from 'jose';

const KEY_ID = 'test-key';

export function generateRsaKeys() {
  return generateKeyPairSync('rsa', {modulusLength: 2048});
}

export function exportPem(privateKey) {
  return privateKey.export({type: 'pkcs8', format: 'pem'});
}

/** An OpenID provider's key set, and a function that signs tokens with it. */
export function createIdTokenIssuer(issuer) {
  const {publicKey, privateKey} = generateRsaKeys();
  return {
    keySet: {keys: [{...publicKey.export({format: 'jwk'}), kid: KEY_ID}]},
    signIdToken: claims =>
      new SignJWT({
        iss: issuer,
        exp: Math.floor(Date.now() / 1000) + 600,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256', kid: KEY_ID})
        .sign(privateKey),
  };
}
