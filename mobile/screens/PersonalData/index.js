export function PersonalDataScreen() {
  return null;
}
