import path from 'node:path';

import {validateVideoDuration} from '@spritzfolk/rules/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import pLimit from 'p-limit';

import {ApiError, assertValid} from '../../core/errors.js';
import {UnsupportedMediaError} from './errors.js';
import {readMovieDuration} from './movieHeader.js';

// Each packet costs time and memory. A minute at 240 frames a second has 14,400.
const MAX_PACKETS_PER_TRACK = 30_000;
// A container's declared duration can include the length of its last frame.
const DURATION_TOLERANCE_S = 2;
const FILE_BUFFER_BYTES = 1024 * 1024;

// Its warnings about members' files would go to the console, outside the log.
Logging.level = LogLevel.Silent;

// Concurrent remuxes would add up their memory.
const enqueueRemux = pLimit(1);

/** A phone may record a spatial audio track beside one that plays everywhere. */
async function findAudioTrack(input) {
  const primaryTrack = await input.getPrimaryAudioTrack();
  for (const track of [primaryTrack, ...(await input.getAudioTracks())]) {
    if (await track?.getCodec()) {
      return track;
    }
  }
  return primaryTrack;
}

async function assertPacketLimit(track) {
  const {packetCount} = await track.computePacketStats(
    MAX_PACKETS_PER_TRACK + 1,
  );
  if (packetCount > MAX_PACKETS_PER_TRACK) {
    throw new UnsupportedMediaError();
  }
}

/** Returns the video track, then the audio track if there is one. */
async function selectTracks(input) {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) {
    throw new UnsupportedMediaError();
  }
  const tracks = [videoTrack, await findAudioTrack(input)].filter(Boolean);
  await Promise.all(tracks.map(assertPacketLimit));
  return tracks;
}

/** Copies `tracks` without re-encoding. Empty `tags` drops the location. */
async function remuxVideo({input, tracks, trimEndS, format, outputDirectory}) {
  const fileName = `video${format.fileExtension}`;
  const output = new Output({
    format,
    target: new FilePathTarget(path.join(outputDirectory, fileName), {
      chunkSize: FILE_BUFFER_BYTES,
    }),
  });
  const getTrackOptions = track => ({discard: !tracks.includes(track)});
  try {
    const conversion = await Conversion.init({
      input,
      output,
      video: getTrackOptions,
      audio: getTrackOptions,
      tags: {},
      trim: {end: trimEndS},
      copy: {mode: 'forced', shiftTolerance: Infinity},
    });
    if (conversion.utilizedTracks.length < tracks.length) {
      throw new UnsupportedMediaError();
    }
    await conversion.execute();
  } catch (error) {
    // Closes the target's file, which is open before any track is written.
    await output.cancel();
    throw error;
  }
  return fileName;
}

async function measureDuration(input, trimEndS) {
  const untrimmedDuration = await input.computeDuration();
  const duration = Math.min(untrimmedDuration, trimEndS);
  assertValid(validateVideoDuration(duration));
  // A truncated file would otherwise become a shorter video.
  if (
    (await input.getDurationFromMetadata()) >
    untrimmedDuration + DURATION_TOLERANCE_S
  ) {
    throw new UnsupportedMediaError();
  }
  return duration;
}

export async function convertVideo(sourcePath, outputDirectory) {
  const input = new Input({
    source: new FilePathSource(sourcePath),
    formats: [MP4, QTFF, WEBM],
  });
  try {
    const isWebm = (await input.getFormat()) === WEBM;
    const trimEndS = isWebm ? Infinity : await readMovieDuration(sourcePath);
    const duration = await measureDuration(input, trimEndS);
    const tracks = await selectTracks(input);
    const [videoTrack] = tracks;
    const fileName = await enqueueRemux(remuxVideo, {
      input,
      tracks,
      trimEndS,
      format: isWebm ? new WebMOutputFormat() : new Mp4OutputFormat(),
      outputDirectory,
    });
    return {
      kind: 'video',
      fileName,
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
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
