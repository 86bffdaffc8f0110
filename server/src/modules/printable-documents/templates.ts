import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const WEB_DIRECTORY_URL = new URL('../../../web/', import.meta.url);

export const ASSET_DIRECTORY = fileURLToPath(new URL('assets', WEB_DIRECTORY_URL));

const eta = new Eta({ views: fileURLToPath(new URL('templates', WEB_DIRECTORY_URL)), cache: true });

/** `<%= %>` escapes its value. `<%~ %>` does not, and must never receive users' text. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
