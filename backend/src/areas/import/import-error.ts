/** A fault in the operator's file or command. Its message is printed as it is. */
export class ImportError extends Error {}
