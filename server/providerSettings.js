import {createPrivateKey, X509Certificate} from 'node:crypto';

import {Type} from '@sinclair/typebox';

const OptionalText = Type.Optional(Type.String());
const Url = defaultUrl =>
  Type.String({pattern: '^https?://', default: defaultUrl});

/** The environment variables for Apple's and Google's services. */
export const PROVIDER_VARIABLES = {
  APP_ID: Type.String({minLength: 1, default: 'com.spritzfolk.app'}),
  ACCEPT_SANDBOX_PURCHASES: Type.Boolean({default: false}),
  APP_STORE_ROOT_CERTIFICATE: OptionalText,
  APPLE_TEAM_ID: OptionalText,
  APPLE_KEY_ID: OptionalText,
  APPLE_PRIVATE_KEY: OptionalText,
  APPLE_ID_URL: Url('https://appleid.apple.com'),
  GOOGLE_PLAY_SERVICE_ACCOUNT: OptionalText,
  GOOGLE_PLAY_PUSH_EMAIL: OptionalText,
  GOOGLE_PLAY_API_URL: Url('https://androidpublisher.googleapis.com'),
  GOOGLE_KEYS_URL: Url('https://www.googleapis.com/oauth2/v3/certs'),
};

/** True when all of `names` are set and false when none is. Otherwise throws. */
function isGroupSet(env, names) {
  const missingNames = names.filter(name => !env[name]);
  const presentName = names.find(name => env[name]);
  if (presentName && missingNames.length > 0) {
    throw new Error(`${presentName} also needs ${missingNames.join(' and ')}`);
  }
  return Boolean(presentName);
}

function parseVariable(env, name, formatName, parseValue) {
  try {
    return parseValue(env[name]);
  } catch {
    // The parser's own message can quote the secret.
    throw new Error(`${name} must be ${formatName}`);
  }
}

// An environment file often holds a PEM value on one line.
function restoreLineBreaks(pem) {
  return pem.replaceAll('\\n', '\n');
}

function readAppStoreSettings(env) {
  if (!env.APP_STORE_ROOT_CERTIFICATE) {
    return null;
  }
  return {
    rootCertificate: parseVariable(
      env,
      'APP_STORE_ROOT_CERTIFICATE',
      'a PEM certificate',
      pem => new X509Certificate(restoreLineBreaks(pem)),
    ),
  };
}

function readAppleSignInSettings(env) {
  if (
    !isGroupSet(env, ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'])
  ) {
    return null;
  }
  return {
    url: env.APPLE_ID_URL,
    teamId: env.APPLE_TEAM_ID,
    keyId: env.APPLE_KEY_ID,
    privateKey: parseVariable(env, 'APPLE_PRIVATE_KEY', 'a PEM key', pem =>
      createPrivateKey(restoreLineBreaks(pem)),
    ),
  };
}

function parseServiceAccount(json) {
  const keyFile = JSON.parse(json);
  return {
    email: keyFile.client_email,
    privateKey: createPrivateKey(keyFile.private_key),
    tokenUrl: new URL(keyFile.token_uri).href,
  };
}

function readGooglePlaySettings(env) {
  if (
    !isGroupSet(env, ['GOOGLE_PLAY_SERVICE_ACCOUNT', 'GOOGLE_PLAY_PUSH_EMAIL'])
  ) {
    return null;
  }
  return {
    apiUrl: env.GOOGLE_PLAY_API_URL,
    keysUrl: env.GOOGLE_KEYS_URL,
    pushEmail: env.GOOGLE_PLAY_PUSH_EMAIL,
    serviceAccount: parseVariable(
      env,
      'GOOGLE_PLAY_SERVICE_ACCOUNT',
      'the JSON of a service account key',
      parseServiceAccount,
    ),
  };
}

/** A service that is not set up has null settings. */
export function readProviderSettings(env) {
  return {
    appId: env.APP_ID,
    acceptsSandboxPurchases: env.ACCEPT_SANDBOX_PURCHASES,
    appStore: readAppStoreSettings(env),
    appleSignIn: readAppleSignInSettings(env),
    googlePlay: readGooglePlaySettings(env),
  };
}
