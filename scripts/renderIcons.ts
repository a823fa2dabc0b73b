/** Renders the app icon, and the white mark that the adaptive icon and the splash screen share. */
import sharp from 'sharp';

import { lightColors } from '@/src/themes/colors';

const OUTPUT_DIRECTORY = 'src/assets/icons';
/** Android crops an adaptive icon to a circle 66/108 as wide as the image. */
const ADAPTIVE_ICON_SCALE = 0.68;

/** Returns a ticket with a perforated stub and a leaf cut out of it. */
function buildIconSvg(scale: number, background: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <mask id="cutouts" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <rect x="-380" y="-240" width="760" height="480" rx="56" fill="white"/>
      <circle cx="190" cy="-240" r="52"/>
      <circle cx="190" cy="240" r="52"/>
      <path d="M190-140V150" stroke="black" stroke-width="20" stroke-linecap="round" stroke-dasharray="24 40"/>
      <path d="M-225 120C-280-50-140-160 60-150C70 50-50 170-225 120Z"/>
      <path d="M-255 158L-215 112" stroke="black" stroke-width="24" stroke-linecap="round"/>
      <path d="M-170 0L-115 55L-15-65" fill="none" stroke="white" stroke-width="34" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="rotate(-12) scale(${scale})">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#cutouts)"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await sharp(Buffer.from(buildIconSvg(1, lightColors.primary)))
    .removeAlpha()
    .toFile(`${OUTPUT_DIRECTORY}/icon.png`);
  await sharp(Buffer.from(buildIconSvg(ADAPTIVE_ICON_SCALE, 'none'))).toFile(
    `${OUTPUT_DIRECTORY}/adaptive-icon.png`,
  );
}

void renderIcons();
