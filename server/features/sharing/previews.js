import {normalizeHandle} from '@spritzfolk/rules/handles';

import {fetchMemberByHandle} from '../members/members.js';
import {fetchPost} from '../posts/posts.js';

// A preview is `{title, subtitle, text, imageUrl?, media?}`, as share.eta reads it.

export async function buildPostPreview(scope, {postId}) {
  const entry = await fetchPost(scope, postId);
  const {author, text, media, fragrances} = entry.repostOf ?? entry;
  const fragranceNames = fragrances.map(({house, name}) => `${house} ${name}`);
  return {
    title: author.displayName,
    subtitle: [`@${author.handle}`, ...fragranceNames].join(' · '),
    text,
    imageUrl: media[0]?.feedUrl ?? author.avatarUrl,
    media,
  };
}

export async function buildMemberPreview(scope, {handle}) {
  const member = await fetchMemberByHandle(scope, normalizeHandle(handle));
  return {
    title: member.displayName,
    subtitle: `@${member.handle}`,
    text: member.bio,
    imageUrl: member.avatarUrl,
  };
}

export async function buildFragrancePreview({catalog}, {fragranceId}) {
  const fragrance = catalog.getFragrance(fragranceId);
  return {
    title: fragrance.name,
    subtitle: fragrance.house,
    text: `Main accords: ${fragrance.accords.join(', ')}.`,
  };
}
