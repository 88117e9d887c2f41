import type {Outcome} from '../../../lib/services/outbox/outbox';
import {i18n} from '../../../locales';

export function outcomeText(outcome: Outcome, whenSent: string): string {
  if (outcome.state === 'refused') {
    return outcome.error.message;
  }
  return outcome.state === 'sent'
    ? whenSent
    : i18n.t('common.waitingForConnection');
}
