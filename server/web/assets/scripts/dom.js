const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/**
 * @template {Element} ElementType
 * @param {string} selector
 * @param {new () => ElementType} elementClass
 * @returns {ElementType}
 */
export function getElement(selector, elementClass) {
  const element = document.querySelector(selector);
  if (element instanceof elementClass) return element;
  throw new Error(`No ${elementClass.name} matches selector=${selector}`);
}

/**
 * A string child becomes a text node, so it is never parsed as HTML.
 * @template {keyof HTMLElementTagNameMap} TagName
 * @param {TagName} tagName
 * @param {Partial<HTMLElementTagNameMap[TagName]>} properties
 * @param {...(Node | string)} children
 * @returns {HTMLElementTagNameMap[TagName]}
 */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** @type {(name: string) => SVGElement} */
export function createIcon(name) {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const symbol = document.createElementNS(SVG_NAMESPACE, 'use');
  symbol.setAttribute('href', new URL(`../icons.svg#${name}`, import.meta.url).href);
  icon.classList.add('icon');
  icon.ariaHidden = 'true';
  icon.append(symbol);
  return icon;
}
