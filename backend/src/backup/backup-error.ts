/** A reason why a backup or a restore was not made, in words for the operator. */
export class BackupError extends Error {}
