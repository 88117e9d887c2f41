/** The route's params that take a typed address along to the next form. */
export function carriedEmail({
  email,
}: {
  email: string;
}): {email: string} | undefined {
  return email ? {email} : undefined;
}
