import path from 'node:path';

import sharp from 'sharp';

import {sql} from '../../server/core/database.js';
import {createCanvas} from './media.js';

const FONT_PATH = path.join(
  import.meta.dirname,
  '../../assets/fonts/Inter-Medium.ttf',
);

export const AVENTUS_ID = 'creed-aventus-edp';
export const AVENTUS_LINES = [
  'CREED',
  '<big>AVENTUS</big>',
  '<small>50 ml</small>',
];

/** Draws `lines` of Pango markup as a JPEG label, turned clockwise by `degrees`. */
export async function drawLabel(
  lines,
  {degrees = 0, ink = '#222', paper = '#f2ead8'} = {},
) {
  const text = {
    text: `<span color="${ink}">${lines.join('\n')}</span>`,
    font: 'Inter Medium 36',
    fontfile: FONT_PATH,
    align: 'center',
    spacing: 16,
    rgba: true,
  };
  const label = await createCanvas({width: 800, height: 320, color: paper})
    .composite([{input: {text}}])
    .png()
    .toBuffer();
  return sharp(label).rotate(degrees, {background: paper}).jpeg().toBuffer();
}

export function setScansUsed(db, member, scansUsed) {
  return db.execute(sql`
    update users set scans_used = ${scansUsed} where id = ${member.id}
  `);
}

export function confirmFirstCandidate(member, {id, candidates}) {
  return member.post(`/scans/${id}/confirm`, {fragranceId: candidates[0].id});
}
