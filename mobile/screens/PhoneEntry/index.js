export function PhoneEntryScreen() {
  return null;
}
