export function RideScreen(): null {
  return null;
}
