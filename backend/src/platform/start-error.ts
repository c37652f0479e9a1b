/** A reason not to start, worded for the operator. */
export class StartError extends Error {}
