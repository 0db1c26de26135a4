import { truncateName } from './abbreviateNames';
import type { Child } from './types';

const MAX_NAME_LENGTH = 20;

/** `children` with long names shortened. A name stays whole if its short form is not unique. */
export function shortenChildNames<Item extends Pick<Child, 'name'>>(children: Item[]): Item[] {
  const shortNames = children.map(({ name }) => truncateName(name, MAX_NAME_LENGTH));
  return children.map((child) => {
    const name = truncateName(child.name, MAX_NAME_LENGTH);
    const isUnique = shortNames.indexOf(name) === shortNames.lastIndexOf(name);
    return isUnique ? { ...child, name } : child;
  });
}
