import { readFileSync } from 'node:fs';
import path from 'node:path';

const FONT_VARIANTS = { 400: '400Regular', 700: '700Bold', 900: '900Black' };

/** Embeds the font file, so that the output does not depend on the fonts installed on the machine. */
function buildFontFace(weight: string, variant: string): string {
  const fontPath = require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
  return `@font-face {
    font-family: 'Label Inter';
    font-weight: ${weight};
    src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')});
  }`;
}

export function buildStylesheet(): string {
  const fontFaces = Object.entries(FONT_VARIANTS).map(([weight, variant]) => buildFontFace(weight, variant));
  return [...fontFaces, readFileSync(path.join(__dirname, 'label.css'), 'utf8')].join('\n');
}
