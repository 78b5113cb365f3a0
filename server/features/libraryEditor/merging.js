import {formatEntryName} from '@spritzfolk/rules/libraryEntries';

import {sql} from '../../core/database.js';
import {assertValid} from '../../core/errors.js';
import {enqueueJob} from '../../core/jobs.js';
import {RECOMPUTE_TRENDS_JOB} from '../explore/trends.js';
import {recordAction} from '../moderation/log.js';
import {moveBottles} from '../vault/bottles.js';
import {readEntry, readUnmergedEntry} from './transactions.js';

function validateMerge(duplicate, target) {
  if (duplicate.id === target.id) {
    return 'An entry can’t be merged into itself.';
  }
  if (duplicate.kind !== target.kind) {
    return 'Only entries of the same kind can be merged.';
  }
  return target.isRetired
    ? 'An entry can’t be merged into a retired one.'
    : null;
}

/** Resolves to the number of posts. `post_topics` has no hidden posts. */
function retagPosts(db, duplicateId, targetId) {
  return db.execute(sql`
    update posts set fragrance_ids = case
      when ${targetId} = any(fragrance_ids) then array_remove(fragrance_ids, ${duplicateId})
      else array_replace(fragrance_ids, ${duplicateId}, ${targetId})
    end
    where id = any(array(
      select post_id from post_topics where kind = 'fragrance' and topic = ${duplicateId}
      union all
      select id from posts where state = 'hidden' and ${duplicateId} = any(fragrance_ids)
    ))
  `);
}

/** The duplicate's row stays as a redirect. Takes the scope of `runLibraryTransaction`. */
export async function mergeEntries(scope, duplicateId, targetId) {
  const {db} = scope;
  const duplicate = await readUnmergedEntry(db, duplicateId);
  const target = await readEntry(db, targetId);
  assertValid(validateMerge(duplicate, target));

  await db.execute(sql`
    update fragrances set merged_into_id = ${target.id}, edited_at = now()
    where ${duplicate.id} in (id, merged_into_id)
  `);
  await moveBottles(db, {
    fromFragranceId: duplicate.id,
    toFragranceId: target.id,
  });
  if (await retagPosts(db, duplicate.id, target.id)) {
    await enqueueJob(db, RECOMPUTE_TRENDS_JOB);
  }
  await recordAction(scope, 'merge_fragrances', {
    fragranceId: target.id,
    detail: `${formatEntryName(duplicate)} into ${formatEntryName(target)}`,
  });
  return {fragranceId: target.id};
}
