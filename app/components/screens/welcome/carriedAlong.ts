import type {SignInParams} from '../../../types/navigation';

/** The params that take a typed address, and the invite being accepted, to the next form. */
export function carriedAlong(
  {email}: {email: string},
  {invite}: SignInParams = {},
): SignInParams {
  // An empty param would still show in the browser's address.
  return {...(email && {email}), ...(invite && {invite})};
}
