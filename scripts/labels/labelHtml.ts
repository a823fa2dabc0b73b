import { FICTIONAL_LABEL_NOTICE, type LabelPanel } from '@/src/models/content/labelPanel';

import { buildArtworkSvg } from './artwork';
import { LAYOUT_ROWS, type LayoutColumn, type LayoutSlot } from './layouts';
import { buildSectionHtml, buildTextElement } from './sectionHtml';
import { buildStylesheet } from './stylesheet';

function buildHeaderHtml(panel: LabelPanel): string {
  return `<header>
    <div class="brand">
      ${buildTextElement('h1', panel.tradeName)}
      ${buildTextElement('div', panel.productType, 'product-type')}
    </div>
    <div class="pack">
      ${buildTextElement('div', panel.authorisationNumber)}
      ${buildTextElement('div', panel.netContents, 'net-contents')}
    </div>
    ${buildArtworkSvg(panel.appearance.artwork)}
  </header>`;
}

function buildSlotHtml(panel: LabelPanel, slot: LayoutSlot): string {
  if (slot === 'header') {
    return buildHeaderHtml(panel);
  }
  return panel.sections
    .filter(({ role }) => role === slot)
    .map(buildSectionHtml)
    .join('');
}

function buildRowHtml(panel: LabelPanel, columns: LayoutColumn[]): string {
  const columnElements = columns.map(({ flex, slots }) => {
    const content = slots.map((slot) => buildSlotHtml(panel, slot)).join('');
    return `<div class="column" style="flex: ${flex}">${content}</div>`;
  });
  return `<div class="row">${columnElements.join('')}</div>`;
}

/** Returns a self-contained HTML document for `panel`. */
export function buildLabelHtml(panel: LabelPanel): string {
  const { layout, primaryColor, accentColor, tintColor } = panel.appearance;
  return `<!doctype html>
    <html lang="en-GB">
      <head><meta charset="utf-8"><style>${buildStylesheet()}</style></head>
      <body class="${layout}" style="--primary: ${primaryColor}; --accent: ${accentColor}; --tint: ${tintColor}">
        ${LAYOUT_ROWS[layout].map((columns) => buildRowHtml(panel, columns)).join('')}
        ${buildTextElement('footer', FICTIONAL_LABEL_NOTICE)}
      </body>
    </html>`;
}
