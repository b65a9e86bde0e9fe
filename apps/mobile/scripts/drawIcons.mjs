// Draws the app's icon, adaptive icon and splash: the progress dial around a hard hat.
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIZE = 1024;
const TICKS = 32;
const TICKS_DONE = 22;

const ticks = Array.from({ length: TICKS }, (_, index) => {
  const stroke = index < TICKS_DONE ? 'stroke="#14141F"' : 'stroke="#14141F" stroke-opacity="0.16"';
  return `<path d="M0 -480V-410" transform="rotate(${(index * 360) / TICKS})" ${stroke}/>`;
});

const emblem = `
  <g stroke-width="38" stroke-linecap="round">${ticks.join('')}</g>
  <circle r="345" fill="#FFFFFF"/>
  <path d="M-190 70V40A190 190 0 0 1 190 40V70Z" fill="#5B5FEF"/>
  <rect x="-52" y="-190" width="104" height="190" rx="34" fill="#5B5FEF" stroke="#FFFFFF" stroke-width="22"/>
  <rect x="-240" y="90" width="480" height="62" rx="31" fill="#14141F"/>`;

const wash = `
  <linearGradient id="wash" x2="0" y2="1">
    <stop stop-color="#DAE5F3"/><stop offset="0.5" stop-color="#EAECF8"/><stop offset="1" stop-color="#EBD8D6"/>
  </linearGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#wash)"/>`;

function draw(name, scale, ground = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${ground}
    <g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})">${emblem}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  return (ground ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}

await draw('icon', 0.82, wash);
// Android masks an adaptive icon to the middle 61% at the least.
await draw('adaptive-icon', 0.58);
await draw('splash', 1);
