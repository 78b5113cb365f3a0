import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {after, test} from 'node:test';
import {crc32} from 'node:zlib';

import {BufferSource, Input, MP4} from 'mediabunny';
import sharp from 'sharp';

import {sql} from '../../../server/core/database.js';
import {getMediaSubdirectory} from '../../../server/features/media/storage.js';
import {
  createCanvas,
  createPhoneVideo,
  createPhoto,
  createVideo,
  createVideoWithUnknownAudio,
  setMovieDuration,
} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const member = await server.createMember();
after(() => server.close());

async function downloadFile(url) {
  const response = await fetch(url);
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}

function hasFiles(media) {
  return existsSync(
    path.join(
      server.app.settings.mediaDirectory,
      getMediaSubdirectory(media.id),
    ),
  );
}

/** 400×300 as stored, with a white left half that is the top half when upright. */
function createRotatedPhotoWithGps() {
  return createCanvas({width: 200, height: 300, color: 'white'})
    .extend({right: 200, background: 'black'})
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
}

async function assertUprightWithoutExif(url) {
  const image = sharp(await downloadFile(url));
  const {width, exif} = await image.metadata();
  const pixels = await image.greyscale().raw().toBuffer();
  assert.equal(exif, undefined);
  assert.ok(pixels[width - 1] > 200, 'the top right pixel is white');
}

test('a rotated photo is served upright and without GPS data', async () => {
  const media = await member.upload(
    '/media',
    await createRotatedPhotoWithGps(),
  );
  assert.deepEqual([media.width, media.height], [300, 400]);
  await assertUprightWithoutExif(media.url);
  await assertUprightWithoutExif(media.feedUrl);
});

test('a rotated avatar is served upright and without GPS data', async () => {
  const media = await member.upload(
    '/media',
    await createRotatedPhotoWithGps(),
  );
  const {avatarUrl} = await member.patch('/me', {avatarId: media.id});
  await assertUprightWithoutExif(avatarUrl);
});

test('a large photo gets a full size and a smaller feed size', async () => {
  const media = await member.upload(
    '/media',
    await createPhoto({width: 4000, height: 3000}),
  );
  const feedImage = await sharp(await downloadFile(media.feedUrl)).metadata();
  assert.deepEqual([media.width, feedImage.width], [2048, 1080]);
});

test('the type is read from the content, not from the file name', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await assert.rejects(member.upload('/media', svg, 'photo.jpg'), {
    status: 415,
  });
});

test('a truncated photo is refused', async () => {
  const photo = await createPhoto();
  await assert.rejects(
    member.upload('/media', photo.subarray(0, photo.length / 2)),
    {status: 415},
  );
});

/** One pixel, under a header that claims `width` and `height`. */
async function createMislabelledPng({width, height, progressive = false}) {
  const png = await createCanvas({width: 1, height: 1})
    .png({progressive})
    .toBuffer();
  // The IHDR chunk holds the width at byte 16, the height at 20 and its CRC at 29.
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a tiny file that claims a giant picture is refused', async () => {
  const png = await createMislabelledPng({width: 9000, height: 9000});
  await assert.rejects(member.upload('/media', png), /52 megapixels/);
});

test('a picture with overlong rows is refused', async () => {
  const png = await createMislabelledPng({width: 100_000, height: 500});
  await assert.rejects(member.upload('/media', png), /16,384 pixels a side/);
});

test('an interlaced PNG has a lower pixel limit', async () => {
  const png = await createMislabelledPng({
    width: 7000,
    height: 7000,
    progressive: true,
  });
  await assert.rejects(member.upload('/media', png), /up to 26 megapixels/);
});

test('a progressive JPEG has a lower pixel limit', async () => {
  const jpeg = await createCanvas().jpeg({progressive: true}).toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
  jpeg.writeUInt16BE(7000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(7000, frameHeaderOffset + 7);
  await assert.rejects(member.upload('/media', jpeg), /up to 26 megapixels/);
});

test('a photo over 25 MB is refused', async () => {
  const paddedPhoto = Buffer.concat([await createPhoto()], 26 * 1024 * 1024);
  await assert.rejects(member.upload('/media', paddedPhoto), /25 MB/);
});

test('the server measures a video and refuses 75 seconds', async () => {
  await assert.rejects(
    member.upload('/media', await createPhoneVideo({durationS: 75})),
    /up to 60 seconds long. This one is 75/,
  );
});

test('a 60-second portrait video keeps its rotation', async () => {
  const media = await member.upload(
    '/media',
    await createPhoneVideo({durationS: 60}),
  );
  assert.deepEqual(
    [media.kind, media.durationS, media.width, media.height],
    ['video', 60, 180, 320],
  );
});

async function openServedVideo(media) {
  const source = new BufferSource(await downloadFile(media.url));
  return new Input({source, formats: [MP4]});
}

test('frames after the end of a trimmed video are not served', async () => {
  const video = await createPhoneVideo({durationS: 10});
  setMovieDuration(video, 4);
  const servedVideo = await openServedVideo(
    await member.upload('/media', video),
  );
  assert.equal(await servedVideo.computeDuration(), 4);
});

test('a 75-second video trimmed to 30 seconds is accepted', async () => {
  const video = await createPhoneVideo({durationS: 75});
  setMovieDuration(video, 30);
  assert.equal((await member.upload('/media', video)).durationS, 30);
});

test('a fragmented video is not cut to the duration in its header', async () => {
  const video = await createPhoneVideo({
    durationS: 10,
    fastStart: 'fragmented',
  });
  setMovieDuration(video, 1);
  assert.equal((await member.upload('/media', video)).durationS, 10);
});

test('a video is served without its location', async () => {
  const location = '+51.5000-000.1000/';
  const video = await createPhoneVideo({durationS: 2, location});
  assert.ok(video.includes(location));
  const media = await member.upload('/media', video);
  assert.equal((await downloadFile(media.url)).includes(location), false);
});

test('a video keeps its playable audio track beside an unknown one', async () => {
  const video = await createVideoWithUnknownAudio({audioTrackCount: 2});
  const servedVideo = await openServedVideo(
    await member.upload('/media', video),
  );
  const tracks = await servedVideo.getTracks();
  assert.deepEqual(
    tracks.map(({type}) => type),
    ['video', 'audio'],
  );
});

test('a video with only unknown audio is refused, not muted', async () => {
  const video = await createVideoWithUnknownAudio({audioTrackCount: 1});
  await assert.rejects(member.upload('/media', video), {status: 415});
});

test('a truncated video is refused, not shortened', async () => {
  const video = await createPhoneVideo({durationS: 10});
  await assert.rejects(member.upload('/media', video.subarray(0, -30)), {
    status: 415,
  });
});

test('a video with far more frames than a camera records is refused', async () => {
  const video = await createPhoneVideo({durationS: 31_000});
  // A larger timescale, at byte 16 of the mdhd box, plays the frames in 31 s.
  const timescaleOffset = video.indexOf('mdhd') + 16;
  video.writeUInt32BE(
    1000 * video.readUInt32BE(timescaleOffset),
    timescaleOffset,
  );
  await assert.rejects(member.upload('/media', video), {status: 415});
});

test('media is served in ranges, with a bounded cache lifetime', async () => {
  const media = await member.upload(
    '/media',
    await createVideo({durationS: 2}),
  );
  const response = await fetch(media.url, {headers: {range: 'bytes=0-9'}});
  assert.equal(response.status, 206);
  assert.equal((await response.arrayBuffer()).byteLength, 10);
  assert.equal(response.headers.get('cache-control'), 'public, max-age=600');
});

test('another member’s upload cannot be attached', async () => {
  const media = await member.upload('/media', await createPhoto());
  const otherMember = await server.createMember();
  await assert.rejects(otherMember.createPost('Mine', {mediaIds: [media.id]}), {
    code: 'media_missing',
  });
});

test('a deleted post’s media is withdrawn at once and then swept', async () => {
  const media = await member.upload('/media', await createPhoto());
  const post = await member.createPost('Brief', {mediaIds: [media.id]});
  await member.delete(`/posts/${post.id}`);
  assert.equal((await fetch(media.url)).status, 404);
  await server.runJob('sweep_media');
  assert.equal(hasFiles(media), false);
});

test('the sweep deletes only uploads that stayed unused for a day', async () => {
  const uploadPhoto = async () => member.upload('/media', await createPhoto());
  const [abandoned, posted, avatar] = [
    await uploadPhoto(),
    await uploadPhoto(),
    await uploadPhoto(),
  ];
  await member.createPost('Kept', {mediaIds: [posted.id]});
  await member.patch('/me', {avatarId: avatar.id});
  await server.db.execute(
    sql`update media set created_at = now() - interval '25 hours'`,
  );
  const recent = await uploadPhoto();

  await server.runJob('sweep_media');
  assert.deepEqual([abandoned, posted, avatar, recent].map(hasFiles), [
    false,
    true,
    true,
    true,
  ]);
});
