export function MobileMoneyScreen() {
  return null;
}
