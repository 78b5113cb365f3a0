import {sql} from '../../core/database.js';
import {isMemberVisible} from '../members/visibility.js';

/** SQL condition: `viewer` may see `posts p` in a list, a thread or a quote. */
export function isPostVisible(viewer) {
  return sql`(p.state = 'visible' and ${isMemberVisible(viewer, 'p.author_id')})`;
}

/** As `isPostVisible`, plus a hidden post for its author and for moderators. */
export function isPostReadable(viewer) {
  return sql`(
    (
      p.state = 'visible'
      or (p.state = 'hidden' and (p.author_id = ${viewer.id} or ${viewer.isModerator}))
    )
    and ${isMemberVisible(viewer, 'p.author_id')}
  )`;
}
