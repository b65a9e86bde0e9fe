import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents, so "ñ" must match however it was typed.
const canonical = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

/** With no stored hash it does the same work, so the time taken does not tell which e-mails exist. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, canonical(password));
  await hashPassword(password);
  return false;
}
