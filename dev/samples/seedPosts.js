import {sql} from '../../server/core/database.js';
import {drawStillLife} from './pictures.js';
import {SAMPLE_POSTS} from './posts.js';
import {createStillVideo} from './video.js';

async function uploadSampleMedia(author, {photoCount = 0, hasVideo}, seed) {
  const uploadFile = async contents =>
    (await author.upload('/media', contents)).id;
  if (hasVideo) {
    const poster = await drawStillLife(seed, 1);
    const video = await createStillVideo(poster, {durationS: 6});
    return {
      mediaIds: [await uploadFile(video)],
      videoPosterId: await uploadFile(poster),
    };
  }
  const uploads = Array.from({length: photoCount}, async (_, index) =>
    uploadFile(await drawStillLife(seed + index, photoCount > 2 ? 3 : 1)),
  );
  return {mediaIds: await Promise.all(uploads)};
}

async function seedReactions(members, post, sample) {
  const {likeCount, replies = [], repostedBy, quotedBy} = sample;
  const readers = Object.values(members).filter(({id}) => id !== post.authorId);
  for (const reader of readers.slice(-likeCount)) {
    await reader.put(`/posts/${post.id}/like`);
  }
  for (const [handle, text] of replies) {
    await members[handle].createPost(text, {replyToId: post.id});
  }
  if (repostedBy) {
    await members[repostedBy].put(`/posts/${post.id}/repost`);
  }
  if (quotedBy) {
    const [handle, text] = quotedBy;
    await members[handle].createPost(text, {quoteOfId: post.id});
  }
}

/** @param members API clients by handle. */
export async function seedPosts(db, members) {
  for (const [index, sample] of [...SAMPLE_POSTS.entries()].reverse()) {
    const author = members[sample.handle];
    const post = await author.createPost(sample.text, {
      fragranceIds: sample.fragranceIds,
      ...(await uploadSampleMedia(author, sample, index * 5 + 1)),
    });
    await seedReactions(members, post, sample);
    await db.execute(sql`
      update posts
      set created_at = created_at - make_interval(hours => ${sample.ageHours})
      where ${post.id} in (id, reply_to_id, repost_of_id, quote_of_id)
    `);
  }
}
