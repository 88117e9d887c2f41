import {
  applyChanges,
  blankDraft,
  checkContent,
  checkTime,
  contentHints,
  toInstant,
  type MediaItem,
  type Post,
  type Problem,
  type PublishMode,
  type SocialAccount,
} from '@ninefold/core';
import {problemText} from '../../../lib/helpers/problemText';
import {i18n} from '../../../locales';
import type {PostForm} from '../../../types/postForm';

export type Intent = 'draft' | 'schedule' | 'now';

/** The parts of the form, from top to bottom. */
export const parts = [
  'accountIds',
  'mediaIds',
  'caption',
  'scheduledAt',
] as const;
export type Part = (typeof parts)[number];

export interface Finding extends Pick<Problem, 'slide' | 'remedy'> {
  part: Part;
  message: string;
  /** What it prevents. Advice prevents nothing. */
  stops: Intent[];
  /** Something still to be filled in is no error until the person tries to go on. */
  patient?: boolean;
  code?: Problem['code'];
}

export interface Target {
  account: SocialAccount;
  publishMode: PublishMode;
}

/** How the post would go out on each chosen account, once scheduled. */
export function targetsOf(
  {accountIds, byHand}: PostForm,
  accounts: SocialAccount[],
  post?: Post,
): Target[] {
  return accounts
    .filter(({id}) => accountIds.includes(id))
    .map(account => {
      const changes = {
        accountId: account.id,
        byHand,
        status: 'scheduled',
      } as const;
      const {publishMode} = applyChanges(
        post ?? blankDraft(account.id),
        changes,
        {account, slides: []},
      );
      return {account, publishMode};
    });
}

export interface Subject {
  form: PostForm;
  targets: Target[];
  slides: (MediaItem | undefined)[];
  timezone: string;
  /** A scheduled post's own time is not checked again, so a typo can be mended at the last minute. */
  keepsTime: boolean;
}

const everything: Intent[] = ['draft', 'schedule', 'now'];
const goingOut: Intent[] = ['schedule', 'now'];
const patientCodes: Problem['code'][] = [
  'mediaMissing',
  'contentMissing',
  'timeMissing',
  'timeTooSoon',
];

function stopping(stops: Intent[], problems: Problem[]): Finding[] {
  return problems.map(({code, field, params, slide, remedy}) => ({
    part: field,
    message: problemText({code, params}),
    stops,
    patient: patientCodes.includes(code),
    code,
    slide,
    remedy,
  }));
}

function reviewAccounts({targets}: Subject): Finding[] {
  return targets.length > 0
    ? []
    : [
        {
          part: 'accountIds',
          message: i18n.t('editor.accounts.missing'),
          stops: everything,
          patient: true,
        },
      ];
}

function reviewContent({form: {caption}, targets, slides}: Subject): Finding[] {
  const known = slides.filter(slide => slide !== undefined);
  const contents = targets.map(({account: {network}, publishMode}) => ({
    network,
    publishMode,
    caption,
    slides: known,
  }));
  const findings = [
    ...stopping(goingOut, contents.flatMap(checkContent)),
    ...stopping([], contents.flatMap(contentHints)),
  ];
  const slide = slides.indexOf(undefined);
  if (slide === -1) {
    return findings;
  }
  const message = i18n.t('editor.media.unknown', {number: slide + 1});
  return [
    {part: 'mediaIds', message, slide, stops: goingOut, patient: true},
    ...findings.filter(({part}) => part !== 'mediaIds'),
  ];
}

function reviewTime(
  {form: {when}, timezone, keepsTime}: Subject,
  now: number,
): Finding[] {
  const instant = when && toInstant(when, timezone);
  if (when && !instant) {
    return stopping(
      ['draft', 'schedule'],
      [{code: 'timeSkipped', field: 'scheduledAt', params: {time: when.time}}],
    );
  }
  return keepsTime ? [] : stopping(['schedule'], checkTime(instant, now));
}

/** Everything to say about a form, each thing once, in the order of its parts. */
export function review(subject: Subject, now: number): Finding[] {
  const findings = [
    ...reviewAccounts(subject),
    ...reviewContent(subject),
    ...reviewTime(subject, now),
  ];
  const distinct = [
    ...new Map(findings.map(finding => [finding.message, finding])).values(),
  ];
  return parts.flatMap(part =>
    distinct.filter(finding => finding.part === part),
  );
}
