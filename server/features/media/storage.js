import {createWriteStream} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

import {MAX_VIDEO_BYTES} from '@spritzfolk/rules/media';
import {fileTypeFromFile} from 'file-type';

import {sql} from '../../core/database.js';
import {receiveFile} from '../../core/uploads.js';
import {StorageUnavailableError, UnsupportedMediaError} from './errors.js';
import {convertPhoto} from './photos.js';
import {convertVideo} from './videos.js';

const CONVERTERS_BY_MIME_TYPE = {
  'image/jpeg': convertPhoto,
  'image/png': convertPhoto,
  'image/webp': convertPhoto,
  'image/gif': convertPhoto,
  'video/mp4': convertVideo,
  'video/x-m4v': convertVideo,
  'video/3gpp': convertVideo,
  'video/quicktime': convertVideo,
  'video/webm': convertVideo,
};

/** Relative to MEDIA_DIR. The two-character shard keeps directories small. */
export function getMediaSubdirectory(mediaId) {
  return `${mediaId.slice(0, 2)}/${mediaId}`;
}

function getMediaDirectory(settings, mediaId) {
  return path.join(settings.mediaDirectory, getMediaSubdirectory(mediaId));
}

function deleteMediaRow(db, mediaId) {
  return db.execute(sql`delete from media where id = ${mediaId}`);
}

/** Files go first, so that a failure leaves a row for the next sweep. */
export async function deleteMedia({db, settings}, mediaId) {
  await rm(getMediaDirectory(settings, mediaId), {
    recursive: true,
    force: true,
  });
  await deleteMediaRow(db, mediaId);
}

async function writeMediaFiles(request, outputDirectory) {
  await mkdir(outputDirectory, {recursive: true});
  const sourcePath = path.join(outputDirectory, 'upload');
  try {
    await receiveFile(request, MAX_VIDEO_BYTES, stream =>
      pipeline(stream, createWriteStream(sourcePath)),
    );
    const fileType = await fileTypeFromFile(sourcePath);
    const convertFile = CONVERTERS_BY_MIME_TYPE[fileType?.mime];
    if (!convertFile) {
      throw new UnsupportedMediaError();
    }
    const media = await convertFile(sourcePath, outputDirectory);
    await rm(sourcePath);
    return media;
  } catch (error) {
    await rm(outputDirectory, {recursive: true, force: true});
    throw error;
  }
}

/** The row is inserted first, so the sweep finds the files of a crashed upload. */
export async function storeUpload(request) {
  const {db, settings, viewer} = request.scope;
  const {id} = await db.queryRow(sql`
    insert into media (owner_id) values (${viewer.id}) returning id
  `);
  let media;
  try {
    media = await writeMediaFiles(request, getMediaDirectory(settings, id));
  } catch (error) {
    await deleteMediaRow(db, id);
    throw error.syscall ? new StorageUnavailableError(error) : error;
  }
  await db.execute(sql`
    update media
    set kind = ${media.kind}, file_name = ${media.fileName}, width = ${media.width},
      height = ${media.height}, duration_s = ${media.durationS}
    where id = ${id}
  `);
  return {id, ...media};
}
