import {ruleMessages, type Problem} from '@ninefold/core';
import {i18n} from '../../locales';

export function problemText({
  code,
  params,
}: Pick<Problem, 'code' | 'params'>): string {
  const key: string = `rules.${code}`;
  const defaultValue: string = ruleMessages[code];
  return i18n.t(key, {defaultValue, replace: params});
}
