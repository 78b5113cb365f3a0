import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

const WEBP_HEADER_BYTES = 20;

/**
 * Builds a playable WebM of one still picture. It needs no video encoder,
 * because a lossy WebP file is one VP8 key frame behind a header.
 */
export async function createStillVideo(picture, {durationS, tags = {}}) {
  const {data, info} = await sharp(picture)
    .removeAlpha()
    .webp()
    .toBuffer({resolveWithObject: true});
  const keyFrame = data.subarray(WEBP_HEADER_BYTES);
  const decoderConfig = {
    codec: 'vp8',
    codedWidth: info.width,
    codedHeight: info.height,
  };

  const source = new EncodedVideoPacketSource('vp8');
  const output = new Output({
    format: new WebMOutputFormat(),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source, {frameRate: 1});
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
