import { getPictogram } from '@/src/data/pictograms';
import type { LabelBlock, LabelSection } from '@/src/models/content/labelPanel';

// Matches the space in a growth stage ("GS 39") and between a number and its unit ("5 m").
const NON_BREAKING_SPACE_PATTERN = /(?<=\bGS) |(?<=\d) (?=(?:m|cm|mm|g|L|mL|km|°C|hours|days)\b)/g;

/** Returns a `tagName` element whose content is `text`, escaped. */
export function buildTextElement(tagName: string, text: string, className = ''): string {
  const escapedText = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replace(NON_BREAKING_SPACE_PATTERN, '&nbsp;');
  return `<${tagName} class="${className}">${escapedText}</${tagName}>`;
}

function buildTextElements(tagName: string, texts: string[]): string {
  return texts.map((text) => buildTextElement(tagName, text)).join('');
}

function buildBlockHtml(block: LabelBlock): string {
  switch (block.type) {
    case 'heading':
      return buildTextElement('h3', block.text);
    case 'paragraph':
      return buildTextElement('p', block.text, block.isBold ? 'bold' : '');
    case 'list':
      return `<ul>${buildTextElements('li', block.items)}</ul>`;
    case 'table': {
      const rows = block.rows.map((row) => `<tr>${buildTextElements('td', row)}</tr>`).join('');
      return `<table><tr>${buildTextElements('th', block.columns)}</tr>${rows}</table>`;
    }
    case 'pictograms': {
      const images = block.pictogramIds.map((id) => getPictogram(id).svg).join('');
      return `<div class="pictograms">${images}${buildTextElement('strong', block.signalWord)}</div>`;
    }
  }
}

export function buildSectionHtml({ role, title, blocks }: LabelSection): string {
  return `<section class="${role}">${buildTextElement('h2', title)}${blocks.map(buildBlockHtml).join('')}</section>`;
}
