import type {AccountAccess, NetworkPublisher} from './publisher';
import type {NetworkResult} from './result';

export interface Credentials {
  accessToken: string;
  /** Single-use where there is one. */
  refreshToken: string | null;
  /** When the access token ends; null if never, or unknown. */
  expiresAt: Date | null;
}

export interface Profile {
  externalId: string;
  handle: string;
  /** The network's own link, which may die within days. */
  avatarUrl: string | null;
}

/** What a person allowed us. One token can cover several accounts. */
export interface Grant {
  credentials: Credentials;
  profiles: Profile[];
  /** The id by which the network names that person in its callbacks. */
  grantorId: string | null;
}

export interface SignInAttempt {
  state: string;
  redirectUri: string;
  /** The PKCE secret, for networks that take one. */
  verifier: string;
}

export interface SignIn {
  authorizeUrl(attempt: SignInAttempt): string;
  exchange(code: string, attempt: SignInAttempt): Promise<NetworkResult<Grant>>;
}

export type TokenAccess = Pick<AccountAccess, 'externalId' | 'accessToken'>;

/** Everything that the server asks of a network. Null marks what it does not offer. */
export interface NetworkAdapter {
  name: string;
  /** False while the settings lack this network's credentials. */
  isSetUp: boolean;
  publisher: NetworkPublisher;
  signIn: SignIn | null;
  acceptToken: ((pasted: TokenAccess) => Promise<NetworkResult<Grant>>) | null;
  renew: ((old: Credentials) => Promise<NetworkResult<Credentials>>) | null;
  profile(access: TokenAccess): Promise<NetworkResult<Profile>>;
}

/** A missing or zero `expires_in` means that the token never ends. */
export function expiryAfter(seconds: number | undefined): Date | null {
  return seconds ? new Date(Date.now() + seconds * 1000) : null;
}
