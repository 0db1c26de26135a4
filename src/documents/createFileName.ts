import type { DocumentFile } from './types';

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;

type FileNameParts = {
  title: string;
  childName: string;
  /** The first and last year, month or date, in ISO form so that files sort by date. */
  bounds: [string, string];
  fileType: DocumentFile['fileType'];
};

/**
 * "Parenting calendar Emma 2027-03 - 2027-05.pdf". Only letters, digits and hyphens are kept, and
 * `title` comes first, so `childName` cannot form a path, a hidden file or a reserved name.
 */
export function createFileName({ title, childName, bounds, fileType }: FileNameParts): string {
  const [start, end] = bounds;
  const period = start === end ? start : `${start} - ${end}`;
  const baseName = `${title} ${childName} ${period}`.replace(UNSAFE_CHARACTERS, ' ');
  return `${baseName}.${fileType}`;
}
