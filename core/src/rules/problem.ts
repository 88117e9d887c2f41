import {ApiError} from '../api/errors';
import {ruleMessages, type RuleCode} from './messages';

export interface Problem {
  code: RuleCode;
  field: 'mediaIds' | 'caption' | 'scheduledAt';
  params: Record<string, string | number>;
  /** The index of the slide at fault. */
  slide?: number;
  /** What the editor can offer. */
  remedy?: 'crop' | 'byHand';
}

export function problemMessage({code, params}: Problem): string {
  return ruleMessages[code].replace(/{{(\w+)}}/g, (_, name: string) =>
    String(params[name]),
  );
}

export function refuseProblems(problems: Problem[]): void {
  const [first] = problems;
  if (first) {
    throw new ApiError(400, first.code, problemMessage(first), {problems});
  }
}
