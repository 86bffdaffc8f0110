/** @import { ChatSettings } from '../../../../src/modules/portal/chat-settings.ts' */
import { getElement } from '../dom.js';

/** @type {ChatSettings} */
export const settings = JSON.parse(getElement('#chat', HTMLElement).dataset.settings ?? '');
