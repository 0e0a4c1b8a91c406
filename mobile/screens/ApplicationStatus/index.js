export function ApplicationStatusScreen() {
  return null;
}
