import {inlineNumber, sql} from '../../core/database.js';
import {ApiError} from '../../core/errors.js';
import {recordAction} from '../moderation/log.js';
import {
  clearSuggestion,
  lockSuggestion,
  moveBottles,
} from '../vault/bottles.js';
import {insertEntry, recordEntryAction} from './entries.js';
import {readEntry} from './transactions.js';

// A suggestion is a member's private fragrance that has `is_suggested`.
// The functions that write take the scope of `runLibraryTransaction`.

const MAX_LISTED_SUGGESTIONS = 200;

export function listSuggestions({db}) {
  return db.queryRows(sql`
    select f.id, f.name, f.house, f.kind, f.concentration, f.accords,
      f.retail_price_per_ml as "retailPricePerMl", f.created_at as "createdAt"
    from private_fragrances f join users u on u.id = f.owner_id
    where f.is_suggested and u.status = 'active'
    order by f.created_at limit ${inlineNumber(MAX_LISTED_SUGGESTIONS)}
  `);
}

async function assertSuggestionOpen(db, suggestionId) {
  if (!(await lockSuggestion(db, suggestionId))) {
    throw new ApiError(
      409,
      'suggestion_closed',
      'This suggestion has already been reviewed or withdrawn.',
    );
  }
}

async function replaceSuggestion(scope, suggestionId, fragranceId) {
  await moveBottles(scope.db, {
    fromFragranceId: suggestionId,
    toFragranceId: fragranceId,
  });
  await recordEntryAction(scope, 'approve_suggestion', fragranceId);
  return {fragranceId};
}

/** Adds a library entry, and moves the member's bottles to it. */
export async function approveSuggestion(scope, suggestionId, input) {
  await assertSuggestionOpen(scope.db, suggestionId);
  return replaceSuggestion(
    scope,
    suggestionId,
    await insertEntry(scope, input),
  );
}

/** Moves the member's bottles to an entry that the library already has. */
export async function matchSuggestion(scope, suggestionId, fragranceId) {
  await assertSuggestionOpen(scope.db, suggestionId);
  const entry = await readEntry(scope.db, fragranceId);
  return replaceSuggestion(scope, suggestionId, entry.id);
}

export async function declineSuggestion(scope, suggestionId) {
  await assertSuggestionOpen(scope.db, suggestionId);
  await clearSuggestion(scope.db, suggestionId);
  // The name is a member's private text, which must not outlive their account.
  await recordAction(scope, 'decline_suggestion', {});
}
