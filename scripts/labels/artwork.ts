import type { LabelArtwork } from '@/src/models/content/labelPanel';

const TILE_SIZE = 60;

// Each path fills one square tile that repeats horizontally.
const TILE_PATHS: Record<LabelArtwork, string> = {
  cereal: `M14 60V18h2V60ZM15 18q-5-8 0-16q5 8 0 16ZM15 28q-10-3-9-14q8 4 9 14q1-10 9-14q1 11-9 14Z
    M15 39q-10-3-9-14q8 4 9 14q1-10 9-14q1 11-9 14ZM15 50q-10-3-9-14q8 4 9 14q1-10 9-14q1 11-9 14Z
    M44 60V32h2V60ZM45 32q-5-8 0-16q5 8 0 16ZM45 42q-10-3-9-14q8 4 9 14q1-10 9-14q1 11-9 14Z
    M45 53q-10-3-9-14q8 4 9 14q1-10 9-14q1 11-9 14Z`,
  grass: `M0 60Q4 40 1 22Q9 38 9 54Q10 26 20 6Q15 32 17 54Q20 40 28 30Q24 44 26 55Q33 36 30 14Q39 34 36 55
    Q41 30 52 18Q44 38 46 55Q51 44 58 36Q54 50 60 60Z`,
  leaves: `M15 60C-2 46 2 22 15 8C28 22 32 46 15 60L16 26H14Z M45 60C33 52 35 36 45 26C55 36 57 52 45 60L46 38H44Z`,
  furrows: `M0 20Q15 10 30 20T60 20v3Q45 33 30 23T0 23ZM0 33Q15 23 30 33T60 33v6Q45 49 30 39T0 39Z
    M0 49Q15 39 30 49T60 49V60H0Z`,
  paving: 'M2 47H58V60H2ZM0 31H28V43H0ZM32 31H60V43H32ZM17 15H43V27H17Z',
};

export function buildArtworkSvg(artwork: LabelArtwork): string {
  return `<svg class="artwork" height="${TILE_SIZE}">
    <pattern id="tile" width="${TILE_SIZE}" height="${TILE_SIZE}" patternUnits="userSpaceOnUse">
      <path d="${TILE_PATHS[artwork]}" fill="currentColor"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#tile)"/>
  </svg>`;
}
