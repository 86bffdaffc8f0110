import { readBody } from './factories.ts';
import { createStorefront } from './storefront-factories.ts';

type Content = string[] | string | Buffer;
type Fields = Record<string, string>;

/** Creates a store whose ledger is verified when the test ends. An array holds a file's lines. */
export async function createImportStore(settings: Parameters<typeof createStorefront>[0] = {}) {
  const storefront = await createStorefront(settings);

  const requestImport = (entityType: string, content: Content, fields: Fields = {}) =>
    storefront.store.owner
      .post('/api/imports')
      .field({ entityType, dryRun: 'false', ...fields })
      .attach(
        'file',
        Buffer.from(Array.isArray(content) ? content.join('\n') : content),
        `${entityType}.csv`,
      );

  return {
    ...storefront,
    requestImport,
    importFile: (entityType: string, content: Content, fields: Fields = {}) =>
      readBody(requestImport(entityType, content, fields)),
    previewFile: (entityType: string, content: Content, fields: Fields = {}) =>
      readBody(requestImport(entityType, content, { dryRun: 'true', ...fields })),
  };
}
