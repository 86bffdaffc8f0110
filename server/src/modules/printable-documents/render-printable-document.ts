import { readFileSync } from 'node:fs';
import path from 'node:path';
import { once } from 'es-toolkit';
import type { StoreContext } from '../../context.ts';
import { getFormatters } from './formatters.ts';
import type { PrintableDocument } from './schemas.ts';
import { ASSET_DIRECTORY, renderTemplate } from './templates.ts';

const STYLE_DIRECTORY = path.join(ASSET_DIRECTORY, 'styles');

/** A phone prints the page from a string, so it can refer to no other file. */
const getInlinedStyles = once((): string =>
  ['fonts.css', 'theme.css', 'document.css']
    .map((fileName) => readFileSync(path.join(STYLE_DIRECTORY, fileName), 'utf8'))
    .join('\n')
    .replaceAll(/url\('(.+\.woff2)'\)/g, (_match, fontPath: string) => {
      const font = readFileSync(path.join(STYLE_DIRECTORY, fontPath), 'base64');
      return `url('data:font/woff2;base64,${font}')`;
    }),
);

export function renderPrintableDocument(
  { store }: StoreContext,
  templateName: 'quote' | 'invoice' | 'statement',
  document: { title: string },
): PrintableDocument {
  const data = { ...getFormatters(store), store, document, templateName };
  return {
    html: renderTemplate('documents/printable', { ...data, styles: getInlinedStyles() }),
    fileName: `${document.title}.pdf`,
  };
}
