import {expect, test} from 'vitest';
import {codeInput, emailInput} from '../../../core/src/people/inputs';

test.each([
  '  Guest@Ninefold.TEST\u00a0',
  'Guest <guest@ninefold.test>',
  '"Roaster, Guest" <Guest@ninefold.test>; ',
  'mailto:guest@ninefold.test',
  'guest@ninefold.test,',
  '\u202aguest@ninefold.test\u202c\u200b',
])('%j is the address guest@ninefold.test', typed => {
  expect(emailInput.parse(typed)).toBe('guest@ninefold.test');
});

test.each([
  'guest@ninefold',
  'owner@ninefold.test, guest@ninefold.test',
  'owner@ninefold.test, Guest <guest@ninefold.test>',
  'Owner <owner@ninefold.test>; Guest <guest@ninefold.test>',
])('%j is not one address, and none is guessed', typed => {
  expect(emailInput.safeParse(typed).success).toBe(false);
});

test.each([' acde 2345 ', 'ACDE-2345', 'acde–2345.', '\u200bACDE2345'])(
  '%j is the code ACDE2345',
  typed => expect(codeInput.parse(typed)).toBe('ACDE2345'),
);
