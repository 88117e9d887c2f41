import {expect, test} from 'vitest';
import {accessTokenInput, handleInput} from '@ninefold/core';

test.each([
  'harbor.daily',
  ' @Harbor.Daily ',
  '\u202a@harbor.daily\u202c',
  'instagram.com/harbor.daily',
  'https://www.instagram.com/Harbor.Daily/',
  'https://www.instagram.com/harbor.daily?igsh=MWx5&utm_source=qr',
  'https://instagram.com/harbor.daily/profilecard/?igsh=MWx5',
])('%j is the handle harbor.daily', typed => {
  expect(handleInput.parse(typed)).toBe('harbor.daily');
});

test.each([
  '',
  '@',
  'harbor daily',
  'a'.repeat(31),
  'https://www.instagram.com/p/C1a2b3/',
  'https://x.com/harbor',
  'owner@ninefold.test',
])('%j is refused with advice', typed => {
  expect(handleInput.safeParse(typed).error?.issues[0]?.message).toContain(
    '@yourname',
  );
});

test.each(['EAAG1234', ' "EAAG12\n34" ', 'Bearer EAAG1234'])(
  '%j is the token EAAG1234',
  pasted => {
    expect(accessTokenInput.parse(pasted)).toBe('EAAG1234');
  },
);
