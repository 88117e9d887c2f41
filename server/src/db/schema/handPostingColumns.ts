import {instant} from '../columns';

/** The columns that follow a Notify post until a person has dealt with it. */
export const handPostingColumns = {
  notifiedAt: instant(),
};
