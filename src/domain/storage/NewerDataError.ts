/** The stored data was written by a later release than this one. */
export class NewerDataError extends Error {}
