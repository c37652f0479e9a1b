/** Best first: homes and hotspots use the first range, and Docker's bridges the last. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/**
 * Where a phone on the same network may reach this machine. A public address is never offered.
 * @param {Record<string, { address: string }[] | undefined>} interfaces
 * @returns {string[]}
 */
export function privateAddresses(interfaces) {
  const addresses = Object.values(interfaces).flatMap((entries = []) =>
    entries.map(({ address }) => address),
  );
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)));
}
