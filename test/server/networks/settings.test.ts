import {expect, test} from 'vitest';
import {networksFor} from './support';

const app = {INSTAGRAM_APP_ID: '1', INSTAGRAM_APP_SECRET: 'secret'};
const attempt = {
  state: 'state',
  verifier: 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  redirectUri: 'https://ninefold.test/back',
};

test('a network without credentials is not set up', () => {
  expect(networksFor({X_CLIENT_ID: '1'})).toMatchObject({
    photo: {isSetUp: false},
    shorttext: {isSetUp: false},
  });
});

test('without a login configuration, Instagram still takes a pasted token', () => {
  expect(networksFor(app).photo).toMatchObject({
    isSetUp: true,
    signIn: null,
    acceptToken: expect.any(Function),
  });
});

test("sign-ins lead to the networks' own pages by default", () => {
  const {photo, shorttext} = networksFor({...app, INSTAGRAM_CONFIG_ID: '2'});
  expect(photo.signIn?.authorizeUrl(attempt)).toMatch(
    /^https:\/\/www.facebook.com\/dialog\/oauth\?client_id=1&config_id=2&/,
  );
  expect(
    networksFor({
      ...app,
      INSTAGRAM_LOGIN: 'instagram',
    }).photo.signIn?.authorizeUrl(attempt),
  ).toMatch(/^https:\/\/www.instagram.com\/oauth\/authorize\?/);
  // The verifier and its challenge are the example in RFC 7636.
  expect(shorttext.signIn?.authorizeUrl(attempt)).toMatch(
    /^https:\/\/x.com\/i\/oauth2\/authorize\?.*code_challenge=E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM&/,
  );
});
