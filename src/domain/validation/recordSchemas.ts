import { type } from 'arktype';
import { DEVIATION_REASONS } from '../schedule/types';
import {
  checkMaxLength,
  checkStayRange,
  localDateSchema,
  parentSlotSchema,
  trimmedTextSchema,
} from './fieldSchemas';
import { rejectValue } from './validationCode';

export const MAX_COMMENT_LENGTH = 500;
export const MAX_NOTE_TITLE_LENGTH = 80;
export const MAX_NOTE_BODY_LENGTH = 5000;

export const commentSchema = trimmedTextSchema.narrow(
  checkMaxLength(MAX_COMMENT_LENGTH, 'commentTooLong'),
);

export const deviationSchema = type({
  startDate: localDateSchema,
  endDate: localDateSchema,
  actualParent: parentSlotSchema,
  reason: type.enumerated(...DEVIATION_REASONS, null),
  comment: commentSchema,
}).narrow(checkStayRange);

export const noteSchema = type({
  childId: 'string',
  date: localDateSchema,
  title: trimmedTextSchema.narrow(checkMaxLength(MAX_NOTE_TITLE_LENGTH, 'titleTooLong')),
  body: trimmedTextSchema.narrow(checkMaxLength(MAX_NOTE_BODY_LENGTH, 'bodyTooLong')),
}).narrow(
  ({ title, body }, traversal) =>
    title !== '' || body !== '' || rejectValue(traversal, 'noteEmpty', 'body'),
);
