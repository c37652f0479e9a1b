export function UnpaidRideScreen(): null {
  return null;
}
