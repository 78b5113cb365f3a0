import {Type} from '@sinclair/typebox';
import {normalizeEmail} from '@spritzfolk/rules/accounts';
import {normalizeHandle} from '@spritzfolk/rules/handles';
import envSchema from 'env-schema';

import {connectDatabase, sql} from './core/database.js';
import {deleteAccount} from './features/accountDeletion/deletion.js';
import {setModeratorRole} from './features/moderation/moderators.js';

const USAGE = `Usage: npm run operator -- <command> <account>

  grant-moderator <e-mail or handle>
  revoke-moderator <e-mail or handle>
  delete-account <e-mail>`;

const COMMANDS = {
  'grant-moderator': {
    run: (db, user) => setModeratorRole(db, user.id, true),
    acceptsHandle: true,
    outcome: 'is a moderator',
  },
  'revoke-moderator': {
    run: (db, user) => setModeratorRole(db, user.id, false),
    acceptsHandle: true,
    outcome: 'is not a moderator',
  },
  // A deletion request is trusted only for the address that sent it.
  'delete-account': {
    run: deleteAccount,
    acceptsHandle: false,
    outcome: 'is deleted',
  },
};

async function findUser(db, accountName, {acceptsHandle}) {
  const handle = acceptsHandle ? normalizeHandle(accountName) : null;
  const user = await db.queryRow(sql`
    select id, email from users
    where status <> 'deleted'
      and (email = ${normalizeEmail(accountName)} or handle = ${handle})
  `);
  if (!user) {
    const fieldNames = acceptsHandle
      ? 'e-mail address or handle'
      : 'e-mail address';
    throw new Error(`No account has the ${fieldNames} ${accountName}.`);
  }
  return user;
}

async function runCommand(args) {
  const [commandName, accountName] = args;
  if (args.length !== 2 || !Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(USAGE);
  }
  const command = COMMANDS[commandName];
  const {DATABASE_URL: databaseUrl} = envSchema({
    schema: Type.Object({DATABASE_URL: Type.String({minLength: 1})}),
  });
  const db = connectDatabase({databaseUrl, databasePoolSize: 1}, console);
  try {
    await command.run(db, await findUser(db, accountName, command));
    console.log(`${accountName} ${command.outcome}.`);
  } finally {
    await db.close();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
