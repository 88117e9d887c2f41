import * as z from 'zod';

/** A web address to which paths are added, so a closing slash is dropped. */
export const addressSetting = z
  .url({protocol: /^https?$/})
  .overwrite(address => address.replace(/\/+$/, ''));
