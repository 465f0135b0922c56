import { randomBytes } from 'node:crypto';

/** Names one revision among all databases and all histories of this one. */
export const newMark = (): string => randomBytes(8).toString('hex');
