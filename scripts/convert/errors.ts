/** The whole file cannot be converted. `message` is written for the user. */
export class FileError extends Error {}

/** One snippet cannot be converted. `message` is written for the user. */
export class SnippetError extends Error {}
