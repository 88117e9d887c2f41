export function WaitingStrip(): null {
  return null;
}
