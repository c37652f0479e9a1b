export interface RowFault {
  /** What rows with this fault share, to follow "12 rows": "outside paris". */
  reason: string;
  /** What is wrong with this one. */
  problem: string;
}

const MOST_EXAMPLES = 3;

/** Counts a table's unusable rows by their fault, and keeps the first few of each. */
export class SkippedRows {
  count = 0;
  private readonly byReason = new Map<string, { count: number; examples: string[] }>();

  add(line: number, fault: RowFault): void {
    const group = this.byReason.get(fault.reason) ?? { count: 0, examples: [] };
    this.byReason.set(fault.reason, group);
    this.count++;
    if (++group.count <= MOST_EXAMPLES) group.examples.push(`Skipped line ${line}: ${fault.problem}`);
  }

  /** A few lines, however many rows there were. */
  summary(): string[] {
    return [...this.byReason].flatMap(([reason, { count, examples }]) =>
      count > examples.length ? [...examples, `Skipped ${count} rows ${reason} in all`] : examples,
    );
  }
}
