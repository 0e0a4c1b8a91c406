import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in whether they compose accents, so passwords are compared in NFC.
export function hashPassword(password) {
  return hash(password.normalize("NFC"));
}

/** Also hashes when `passwordHash` is absent, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize("NFC"));
  await hashPassword(password);
  return false;
}
