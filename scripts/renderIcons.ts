/** Renders every PNG in assets/ from assets/mark.svg. Needs `rsvg-convert`, from librsvg. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './support/project';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's width. */
  markScale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
// A launcher may crop everything outside a central circle of 61% of an adaptive icon's width.
const ADAPTIVE_SCALE = 0.44;

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.64, isOpaque: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: ADAPTIVE_SCALE, isMonochrome: true },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.84, isMonochrome: true },
  { fileName: 'splash.png', sizePx: 1024, markScale: 0.64 },
  { fileName: 'logo.png', sizePx: 384, markScale: 1 },
];

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop offset="0" stop-color="#12203D" /><stop offset="1" stop-color="#0F131C" />
  </linearGradient>
  <rect width="1" height="1" fill="url(#background)" />`;
const MONOCHROME_STYLE = '<style>.shape { fill: white }</style>';

function buildIconSvg(markSvg: string, { markScale, isOpaque, isMonochrome }: IconSpec): string {
  const margin = (1 - markScale) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1">
    ${isMonochrome ? MONOCHROME_STYLE : ''}
    ${isOpaque ? BACKGROUND : ''}
    <g transform="translate(${margin} ${margin}) scale(${markScale})">${markSvg}</g>
  </svg>`;
}

const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
for (const icon of ICONS) {
  const outputPath = path.join(ASSET_DIRECTORY, icon.fileName);
  execFileSync('rsvg-convert', [`--width=${icon.sizePx}`, `--output=${outputPath}`], {
    input: buildIconSvg(markSvg, icon),
  });
}
