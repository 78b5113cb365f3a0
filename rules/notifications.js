import {COUNT_CAP} from './posts.js';

/** The `notifPrefs` key that silences each type's pushes. */
export const NOTIFICATION_PREFERENCE_KEYS = {
  reply: 'replies',
  follow: 'follows',
  like: 'likes',
};

const ACTION_PHRASES = {
  reply: 'replied to your post',
  follow: 'followed you',
  like: 'liked your post',
};

function describeOtherActors(actorCount) {
  if (actorCount === 1) {
    return '';
  }
  if (actorCount === 2) {
    return 'and 1 other ';
  }
  return `and ${actorCount - 1}${actorCount >= COUNT_CAP ? '+' : ''} others `;
}

/** The words after the actor's name: "and 2 others liked your post". */
export function describeNotification({type, actorCount}) {
  return describeOtherActors(actorCount) + ACTION_PHRASES[type];
}
