import { type } from 'arktype';
import { checkMaxLength, checkStayRange, localDateSchema, parentSlotSchema } from './fieldSchemas';
import { rejectValue } from './validationCode';

export const MAX_COMMENT_LENGTH = 500;
export const MAX_NOTE_TITLE_LENGTH = 80;
export const MAX_NOTE_BODY_LENGTH = 5000;

export const commentSchema = type('string.trim').narrow(
  checkMaxLength(MAX_COMMENT_LENGTH, 'commentTooLong'),
);

export const deviationSchema = type({
  startDate: localDateSchema,
  endDate: localDateSchema,
  actualParent: parentSlotSchema,
  reason: "'agreed' | 'swap' | 'missed' | null",
  comment: commentSchema,
}).narrow(checkStayRange);

export const noteSchema = type({
  childId: 'string',
  date: localDateSchema,
  title: type('string.trim').narrow(checkMaxLength(MAX_NOTE_TITLE_LENGTH, 'titleTooLong')),
  body: type('string.trim').narrow(checkMaxLength(MAX_NOTE_BODY_LENGTH, 'bodyTooLong')),
}).narrow(
  ({ title, body }, traversal) =>
    title !== '' || body !== '' || rejectValue(traversal, 'noteEmpty', 'body'),
);
