import path from 'node:path';

import {Type} from '@sinclair/typebox';
import envSchema from 'env-schema';
import parseAddresses from 'nodemailer/lib/addressparser';

import {PROVIDER_VARIABLES, readProviderSettings} from './providerSettings.js';

const Environment = Type.Object({
  DATABASE_URL: Type.String({pattern: '^postgres(ql)?://'}),
  SMTP_URL: Type.String({pattern: '^smtps?://'}),
  MAIL_FROM: Type.String({pattern: '@'}),
  CONTACT_EMAIL: Type.Optional(Type.String({pattern: '^[^\\s<>]+@[^\\s<>]+$'})),
  MEDIA_DIR: Type.String({minLength: 1}),
  PUBLIC_URL: Type.String({pattern: '^https?://'}),
  HOST: Type.String({default: '127.0.0.1'}),
  PORT: Type.Integer({minimum: 0, maximum: 65535, default: 4000}),
  DATABASE_POOL_SIZE: Type.Integer({minimum: 2, default: 10}),
  TRUSTED_PROXIES: Type.String({default: 'loopback,uniquelocal'}),
  REQUESTS_PER_MINUTE: Type.Integer({minimum: 1, default: 12_000}),
  LOG_LEVEL: Type.String({
    enum: ['debug', 'info', 'warn', 'error', 'silent'],
    default: 'info',
  }),
  ...PROVIDER_VARIABLES,
});

/** Validates environment variables, and throws an error naming each bad one. */
export function readSettings(variables) {
  const env = envSchema({schema: Environment, data: variables, env: false});
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    contactEmail: env.CONTACT_EMAIL ?? parseAddresses(env.MAIL_FROM)[0].address,
    mediaDirectory: path.resolve(env.MEDIA_DIR),
    publicUrl: env.PUBLIC_URL.replace(/\/+$/, ''),
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUSTED_PROXIES,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    ...readProviderSettings(env),
  };
}
