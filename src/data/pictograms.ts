import type { Pictogram, PictogramId } from '@/src/models/content/pictogram';

// CLP prescribes these colours, so they do not follow the app's theme.
const DIAMOND = '<path d="M50 5 95 50 50 95 5 50Z" fill="#fff" stroke="#e30613" stroke-width="6.5"/>';

// Symbols use only the shape elements and presentation attributes that react-native-svg's SvgXml supports.
const DEFINITIONS: Record<PictogramId, { name: string; symbol: string }> = {
  GHS01: {
    name: 'Explosive',
    symbol: `
      <path d="M39 53A11.5 11.5 0 1 0 59 61L54 62 55 56 49 59 48 52 44 57Z"/>
      <path d="M41 50 23 43 24 41ZM44 48 34 30 36 29ZM48 47 46 21 48.5 21ZM52 48 60 27 62 28ZM55 51 70 36 71.5 38ZM58 55 80 48 80.5 50.5ZM61 59 73 61 72.5 63ZM36 54 22 53 22 55ZM34 59 28 62 29 63.5Z"/>
      <path d="M29 36 34 36 36 42 31 41ZM40 27 44 29 44 36 41 34ZM52 22 57 25 54 32 51 29ZM60 36 65 32 66 37 61 41ZM67 45 73 41 76 45 69 48ZM50 37 53 35 51 44ZM25 47 31 48 31 51 26 50ZM66 55 73 54 72 58Z"/>`,
  },
  GHS02: {
    name: 'Flammable',
    symbol: `
      <path d="M45 66C33 65 29 55 32 44C33 48 35 50 37 50C35 43 38 38 39 31C41 34 43 37 43 40C47 34 46 27 50 20C51 28 58 31 57 40C60 38 61 35 61 32C65 38 65 44 63 50C66 49 68 47 69 44C71 56 66 65 55 66Z"/>
      <path d="M48 66.5C42 64 40 60 41 55C42 57 44 58 45 58C44 52 48 49 50 43C51 49 56 52 55 58C57 58 58 56 59 54C60 60 58 64 52 66.5Z" fill="#fff"/>
      <rect x="36" y="68" width="28" height="4"/>`,
  },
  GHS03: {
    name: 'Oxidising',
    symbol: `
      <path d="M38 58C32 53 32 46 33 40C34 43 36 44 38 44C37 39 39 35 40 30C42 32 43 34 44 36C47 31 47 25 50 19C52 26 57 29 56 36C59 35 60 33 61 30C64 35 64 40 62 44C65 44 66 42 67 40C69 47 67 54 62 58Z"/>
      <circle cx="50" cy="55.5" r="13.8" fill="#fff"/>
      <circle cx="50" cy="55.5" r="10.5" fill="#fff" stroke="#000" stroke-width="4"/>
      <rect x="36" y="68.5" width="28" height="4"/>`,
  },
  GHS04: {
    name: 'Gas under pressure',
    symbol: `
      <g transform="rotate(-20 50 50)">
        <path d="M25 43H61C65 43 67 45 68 48H73V46.5H77V53.5H73V52H68C67 55 65 57 61 57H25Q23 57 23 55V45Q23 43 25 43Z"/>
      </g>`,
  },
  GHS05: {
    name: 'Corrosive',
    symbol: `
      <g fill="#fff" stroke="#000" stroke-width="1.5" stroke-linejoin="round" stroke-linecap="round">
        <path d="M34 33 45.5 27.5A2.4 2.4 0 0 1 47.5 32L36 37.5ZM33.5 32 36.5 38.5"/>
        <path d="M66 33 54.5 27.5A2.4 2.4 0 0 0 52.5 32L64 37.5ZM66.5 32 63.5 38.5"/>
        <path d="M76 54.5H69Q67 54.5 66 56.5Q64 59 62 56.5L61 54.5 57 52.5Q54 52 55 54.5L57 56.5H51.5Q49.5 57.6 51.5 58.8H57 50.5Q48.8 60 50.5 61.2H57 52Q50.2 62.4 52 63.6H58 55Q53.5 64.8 55 66H63Q67 66 69 62.5L74 62"/>
      </g>
      <path d="M36 40Q32.5 45.5 36 45.5Q39.5 45.5 36 40ZM36 47Q32.5 52.5 36 52.5Q39.5 52.5 36 47ZM64 40Q60.5 45.5 64 45.5Q67.5 45.5 64 40ZM64 47Q60.5 52.5 64 52.5Q67.5 52.5 64 47Z"/>
      <path d="M25 56H31Q33 60 36 60Q39 60 41 56H46V62.5H25Z"/>
      <path d="M31 54Q28 52 30 50T29 46M41 54Q44 52 42 50T43 46M69 52Q72 50 70 48.5T71 45M59 51Q56 49 58 47.5T57 44" fill="none" stroke="#000" stroke-width="1"/>`,
  },
  GHS06: {
    name: 'Acute toxicity',
    symbol: `
      <path d="M30 51 66 66M70 51 34 66" stroke="#000" stroke-width="5.5"/>
      <g fill="#fff" stroke="#000" stroke-width="1.5">
        <path d="M32 49.5C31 45 26 46.5 28 50C24 51.5 27 56 30.5 53.5M68 49.5C69 45 74 46.5 72 50C76 51.5 73 56 69.5 53.5M35 63.4C31 61 28.5 65.5 32.5 66.7C31 70.5 36 72 36.6 67.2M65 63.4C69 61 71.5 65.5 67.5 66.7C69 70.5 64 72 63.4 67.2"/>
      </g>
      <path d="M30 51 66 66M70 51 34 66" stroke="#fff" stroke-width="2.7"/>
      <path d="M50 25C41 25 37 31 37 37C37 41 39 43 39 46Q40 48.5 43 49L44 55Q50 60 56 55L57 49Q60 48.5 61 46C61 43 63 41 63 37C63 31 59 25 50 25Z" fill="#fff" stroke="#000" stroke-width="1.8"/>
      <ellipse cx="44.5" cy="39.5" rx="3.6" ry="3.8"/>
      <ellipse cx="55.5" cy="39.5" rx="3.6" ry="3.8"/>
      <path d="M50 42.5 52.3 47.5H47.7Z"/>
      <path d="M44 51Q50 54 56 51M46.5 50V54M48.8 50.4V54.7M51.2 50.4V54.7M53.5 50V54" fill="none" stroke="#000" stroke-width="0.9"/>`,
  },
  GHS07: {
    name: 'Health hazard',
    symbol: `
      <path d="M43.5 30C43.5 22 56.5 22 56.5 30L53.3 56C53 60 47 60 46.7 56Z"/>
      <circle cx="50" cy="68.5" r="5.8"/>`,
  },
  GHS08: {
    name: 'Serious health hazard',
    symbol: `
      <path d="M50 22C44.5 22 42.5 26 42.5 31C42.5 35 44 38 45.5 39.5V42C42 45 34 45 32 49Q30.5 54 31 63L44 75H56L69 63Q69.5 54 68 49C66 45 58 45 54.5 42V39.5C56 38 57.5 35 57.5 31C57.5 26 55.5 22 50 22Z"/>
      <path d="M50 42 52.5 53 61 49 56.5 57 65 61 55.5 62.5 58 71 52 67 50 76 48 67 42 71 44.5 62.5 35 61 43.5 57 39 49 47.5 53Z" fill="#fff"/>`,
  },
  GHS09: {
    name: 'Hazardous to the environment',
    symbol: `
      <path d="M34 61Q38 58 38 51V47L29 42 29.5 40.5 38 43.5V39L34 32.5 35.3 31.8 39.5 37 41 26H42.5L42 37 48 30.5 49 31.5 42.3 41V46L51 39.5 52 41 42.5 50Q42.5 58 46 61Z"/>
      <path d="M33 43 32 37M47 43.5 54 45M45.5 34.5 46 28M24 61H50M68 61H76" fill="none" stroke="#000" stroke-width="1.4"/>
      <path d="M29 61H47L52 66 68 65 63 70H46L41 67 34 66Z"/>
      <path d="M46 63C49 54 59 51 67 55L71 49 72 56 77 58 68 59C63 66 53 68 46 63Z" fill="#fff" stroke="#000" stroke-width="1.5" stroke-linejoin="round"/>
      <path d="M50 60 52.6 62.6M52.6 60 50 62.6M53.5 56Q57 60 55 65M56.5 54.5 60 50 62 53.5" fill="none" stroke="#000" stroke-width="1"/>`,
  },
};

export function getPictogram(id: PictogramId): Pictogram {
  const { name, symbol } = DEFINITIONS[id];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${DIAMOND}<g fill="#000">${symbol}</g></svg>`;
  return { id, name, svg };
}
