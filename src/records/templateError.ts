/** A mistake in a macro template. `message` is written for the user. */
export class TemplateError extends Error {}
