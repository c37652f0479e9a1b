/** Keeps one value a slot, until the slot is asked for with another version. A failed load is tried again. */
export function keepLatest<Value>(): (
  slot: string,
  version: string,
  load: () => Promise<Value>,
) => Promise<Value> {
  const slots = new Map<string, { version: string; value: Promise<Value> }>();
  return (slot, version, load) => {
    const kept = slots.get(slot);
    if (kept?.version === version) return kept.value;
    const value = load();
    slots.set(slot, { version, value });
    value.catch(() => slots.get(slot)?.value === value && slots.delete(slot));
    return value;
  };
}
