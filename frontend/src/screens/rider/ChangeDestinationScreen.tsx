export function ChangeDestinationScreen(): null {
  return null;
}
