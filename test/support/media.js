import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

import {createStillVideo, muxKeyFrames} from '../../dev/samples/video.js';

const AVC_DECODER_CONFIG = {
  codec: 'avc1.42001e',
  codedWidth: 320,
  codedHeight: 180,
  description: Buffer.from(
    '0142001effe1000a6742001e95a8141f900001000468ce3c80',
    'hex',
  ),
};
const AVC_KEY_FRAME = Buffer.from('000000026588', 'hex');

export function createCanvas({width = 400, height = 300, color = 'teal'} = {}) {
  return sharp({create: {width, height, channels: 3, background: color}});
}

export function createPhoto(options) {
  return createCanvas(options).jpeg().toBuffer();
}

export async function createVideo(options) {
  return createStillVideo(
    await createPhoto({width: 320, height: 180}),
    options,
  );
}

/**
 * A portrait QuickTime file laid out as a phone writes it. Its frames are
 * placeholders, which is enough because the server never decodes them.
 */
export async function createPhoneVideo({durationS, location = '', fastStart}) {
  return muxKeyFrames({
    format: new MovOutputFormat({fastStart}),
    codec: 'avc',
    decoderConfig: AVC_DECODER_CONFIG,
    keyFrame: AVC_KEY_FRAME,
    durationS,
    rotation: 90,
    tags: {raw: {'©xyz': location}},
  });
}

/** Edits the movie header in place and keeps every frame, as a lossless trim does. */
export function setMovieDuration(video, durationS) {
  const timescaleOffset = video.indexOf('mvhd') + 16;
  const timescale = video.readUInt32BE(timescaleOffset);
  video.writeUInt32BE(durationS * timescale, timescaleOffset + 4);
}

/** A one-second video whose first audio track has an unsupported codec. */
export async function createVideoWithUnknownAudio({audioTrackCount}) {
  const output = new Output({
    format: new MovOutputFormat(),
    target: new BufferTarget(),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSources = Array.from(
    {length: audioTrackCount},
    () => new EncodedAudioPacketSource('pcm-s16'),
  );
  output.addVideoTrack(videoSource);
  audioSources.forEach(source => output.addAudioTrack(source));
  await output.start();
  await videoSource.add(new EncodedPacket(AVC_KEY_FRAME, 'key', 0, 1), {
    decoderConfig: AVC_DECODER_CONFIG,
  });
  for (const source of audioSources) {
    await source.add(new EncodedPacket(Buffer.alloc(16_000), 'key', 0, 1), {
      decoderConfig: {codec: 'pcm-s16', numberOfChannels: 1, sampleRate: 8000},
    });
  }
  await output.finalize();
  const video = Buffer.from(output.target.buffer);
  // Relabels the first PCM sample entry as Apple's spatial audio.
  video.write('apac', video.indexOf('sowt'));
  return video;
}
