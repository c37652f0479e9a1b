export function TripSummaryScreen(): null {
  return null;
}
