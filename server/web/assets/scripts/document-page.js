import { getElement } from './dom.js';

getElement('#print', HTMLButtonElement).addEventListener('click', () => window.print());

document.querySelector('#accept')?.addEventListener('click', () => {
  getElement('#confirmation', HTMLDialogElement).showModal();
});
