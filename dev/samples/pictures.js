import sharp from 'sharp';

function drawBottle(seed, x) {
  const width = 36 + ((seed * 7) % 18);
  const top = 26 + ((seed * 11) % 20);
  const glass = `x="${-width / 2}" y="${top}" width="${width}" height="${90 - top}" rx="${3 + ((seed * 5) % 16)}"`;
  return `
    <g transform="translate(${50 + x} 0)">
      <rect ${glass} fill="hsl(${(seed * 47) % 360} 62% 64%)" stroke="white" stroke-opacity=".75" stroke-width="3"/>
      <rect ${glass} fill="url(#shine)"/>
      <rect x="-6" y="${top - 7}" width="12" height="6" fill="#d9b44a"/>
      <rect x="-10" y="${top - 20}" width="20" height="14" rx="${1 + (seed % 6)}" fill="#26211f"/>
      <rect x="-10" y="${(top + 90) / 2 - 6}" width="20" height="13" rx="1" fill="#fffaf0"/>
    </g>`;
}

/** Draws bottles on a shelf as a JPEG. The same `seed` gives the same picture. */
export function drawStillLife(seed, bottleCount) {
  const hue = (seed * 67) % 360;
  const bottles = Array.from({length: bottleCount}, (_, index) =>
    drawBottle(seed + index, (index - (bottleCount - 1) / 2) * 60),
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1400" height="1050" viewBox="-45 -28 190 142.5">
      <radialGradient id="wall" cx=".35" cy=".3" r=".9">
        <stop stop-color="hsl(${hue} 55% 92%)"/><stop offset="1" stop-color="hsl(${hue} 35% 70%)"/>
      </radialGradient>
      <linearGradient id="shine">
        <stop stop-color="white" stop-opacity=".5"/><stop offset=".5" stop-color="white" stop-opacity="0"/>
        <stop offset="1" stop-opacity=".15"/>
      </linearGradient>
      <rect x="-45" y="-28" width="190" height="143" fill="url(#wall)"/>
      <rect x="-45" y="86" width="190" height="30" fill="hsl(${hue} 22% 42%)"/>
      ${bottles.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
