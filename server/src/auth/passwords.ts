import {hash, verify} from '@node-rs/argon2';

// One keyboard sends é as one character, and another as two.
const normalised = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

/** The user, if this is their password. It takes as long when there is no user. */
export async function withPassword<User extends {passwordHash: string}>(
  user: User | undefined,
  password: string,
): Promise<User | undefined> {
  if (!user) {
    await hashPassword(password);
    return undefined;
  }
  return (await verify(user.passwordHash, normalised(password)))
    ? user
    : undefined;
}
