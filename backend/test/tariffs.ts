/** Acceptance check 4's tariff: 5 km in 10 minutes costs 10, and is quoted as 9.00 to 11.50. */
export const CHECK_4_RULE = {
  cityId: 'paris',
  kind: 'VTC',
  baseFare: 2,
  perKm: 1,
  perMin: 0.3,
  minimumFare: 7,
  commissionRate: 0.15,
};
