import { z } from 'zod';

/** Raised when the file's layout changes. A release reads every earlier format. */
export const FORMAT = 1;
export const MANIFEST_ENTRY = 'manifest.json';

/** What every format has, and enough to tell that a file is from a newer release. */
export const Origin = z.object({
  format: z.int().positive(),
  release: z.string(),
  /** How many migrations the data had had. */
  schemaVersion: z.int().positive(),
});

/** A backup's first entry. */
export const Manifest = Origin.extend({
  createdAt: z.iso.datetime(),
  isDemo: z.boolean(),
  /** Each table's columns, in the order of a row's values. */
  tables: z.record(z.string(), z.array(z.string())),
  /** The last value of each sequence that has been used. */
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof Manifest>;
