import path from 'node:path';

import {validateVideoDuration} from '@spritzfolk/rules/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

import {ApiError, assertValid} from '../../core/errors.js';
import {UnsupportedMediaError} from './errors.js';

/** Copies the tracks without re-encoding. Empty `tags` drops the location. */
async function remuxVideo(input, outputDirectory) {
  const isWebm = (await input.getFormat()) === WEBM;
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat();
  const fileName = `video${format.fileExtension}`;
  const output = new Output({
    format,
    target: new FilePathTarget(path.join(outputDirectory, fileName)),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tags: {},
    copy: {mode: 'forced', shiftTolerance: Infinity},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some(track => track.isVideoTrack())) {
    throw new UnsupportedMediaError();
  }
  await conversion.execute();
  return fileName;
}

export async function convertVideo(sourcePath, outputDirectory) {
  const input = new Input({
    source: new FilePathSource(sourcePath),
    formats: [MP4, QTFF, WEBM],
  });
  try {
    const duration = await input.computeDuration();
    assertValid(validateVideoDuration(duration));
    const fileName = await remuxVideo(input, outputDirectory);
    const track = await input.getPrimaryVideoTrack();
    return {
      kind: 'video',
      fileName,
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationS: Math.max(1, Math.round(duration)),
    };
  } catch (error) {
    // mediabunny reports a damaged container with a plain Error.
    throw error instanceof ApiError || error.syscall
      ? error
      : new UnsupportedMediaError();
  } finally {
    input.dispose();
  }
}
