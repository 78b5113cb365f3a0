import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

const WEBP_HEADER_BYTES = 20;

/** Writes a video that repeats `keyFrame` once a second. */
export async function muxKeyFrames({
  format,
  codec,
  decoderConfig,
  keyFrame,
  durationS,
  rotation,
  tags = {},
}) {
  const source = new EncodedVideoPacketSource(codec);
  const output = new Output({format, target: new BufferTarget()});
  output.addVideoTrack(source, {frameRate: 1, rotation});
  output.setMetadataTags(tags);
  await output.start();
  for (let second = 0; second < durationS; second++) {
    await source.add(new EncodedPacket(keyFrame, 'key', second, 1), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/**
 * Builds a playable WebM of one still picture. It needs no video encoder,
 * because a lossy WebP file is one VP8 key frame behind a header.
 */
export async function createStillVideo(picture, {durationS}) {
  const {data, info} = await sharp(picture)
    .removeAlpha()
    .webp()
    .toBuffer({resolveWithObject: true});
  return muxKeyFrames({
    format: new WebMOutputFormat(),
    codec: 'vp8',
    decoderConfig: {
      codec: 'vp8',
      codedWidth: info.width,
      codedHeight: info.height,
    },
    keyFrame: data.subarray(WEBP_HEADER_BYTES),
    durationS,
  });
}
