export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
): HTMLElementTagNameMap[TagName] {
  return Object.assign(document.createElement(tagName), properties);
}
