import { v7, validate } from 'uuid';

/** Ids rise with time, so an index on them also orders rows by age. */
export function newId(): string {
  return v7();
}

/** Whether text from a caller can be compared with an id column. */
export function isId(text: string): boolean {
  return validate(text);
}
