import {
  isFarEnoughAhead,
  MIN_LEAD_MINUTES,
  MINUTE_MS,
  toInstant,
  toWallTime,
  type EditableField,
  type Post,
  type PostFields,
  type SocialAccount,
  type WallTime,
  type Workspace,
} from '@ninefold/core';
import {linkedTime} from '../../../lib/helpers/linkedTime';
import type {EditorParams} from '../../../types/navigation';
import type {PostEdits, PostForm} from '../../../types/postForm';

type FormField = keyof PostForm;

export const formFieldOf: Record<EditableField, FormField> = {
  accountId: 'accountIds',
  mediaIds: 'mediaIds',
  caption: 'caption',
  scheduledAt: 'when',
  byHand: 'byHand',
  note: 'note',
};

const quarterHourMs = 15 * MINUTE_MS;

/** A tapped day or slot. Today's moves on to a time that leaves a while to write. */
export function suggestedTime(
  day: string,
  wanted: string | undefined,
  {timezone, defaultPostingTime}: Workspace,
  now: number,
): WallTime {
  const when = {day, time: wanted ?? defaultPostingTime};
  const instant = toInstant(when, timezone);
  if (
    day !== toWallTime(now, timezone).day ||
    !instant ||
    isFarEnoughAhead(instant, now)
  ) {
    return when;
  }
  const soonest = now + MIN_LEAD_MINUTES * MINUTE_MS + quarterHourMs;
  return toWallTime(
    Math.ceil(soonest / quarterHourMs) * quarterHourMs,
    timezone,
  );
}

export function newForm(
  params: EditorParams,
  accounts: SocialAccount[],
  workspace: Workspace,
  now: number,
): PostForm {
  const {day, time} = linkedTime(params);
  return {
    accountIds: accounts
      .map(({id}) => id)
      .filter(id => id === params.accountId || accounts.length === 1),
    mediaIds: params.mediaIds ?? [],
    caption: '',
    when: day ? suggestedTime(day, time, workspace, now) : null,
    byHand: false,
    note: '',
  };
}

/** The fields that this opening of the editor asks for, and the one before it did not. A reload asks for none. */
export function newlyAsked(
  {day, time, mediaIds, accountId}: EditorParams,
  before: EditorParams = {},
): FormField[] {
  const asked = {
    when: day && (day !== before.day || time !== before.time),
    mediaIds: mediaIds && mediaIds.join() !== before.mediaIds?.join(),
    accountIds: accountId && accountId !== before.accountId,
  };
  return (['when', 'mediaIds', 'accountIds'] as const).filter(
    field => asked[field],
  );
}

export function formOf(
  {accountId, mediaIds, caption, scheduledAt, byHand, note}: Post,
  timezone: string,
): PostForm {
  const when = scheduledAt ? toWallTime(scheduledAt, timezone) : null;
  return {accountIds: [accountId], mediaIds, caption, when, byHand, note};
}

/** The fields that `edits` gives and that `form` holds otherwise. */
export function differences(form: PostForm, edits: PostEdits): FormField[] {
  return (Object.keys(edits) as FormField[]).filter(
    field => JSON.stringify(edits[field]) !== JSON.stringify(form[field]),
  );
}

export function only(edits: PostEdits, fields: FormField[]): PostEdits {
  return Object.fromEntries(fields.map(field => [field, edits[field]]));
}

export function toFields(
  {accountIds, when, ...rest}: PostEdits,
  timezone: string,
): Partial<PostFields> {
  return {
    ...rest,
    ...(accountIds && {accountId: accountIds[0]}),
    ...(when !== undefined && {scheduledAt: when && toInstant(when, timezone)}),
  };
}
