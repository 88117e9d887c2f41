import {expect, test} from 'vitest';
import {describeError} from '../../../server/src/log';
import {readSettings} from '../../../server/src/settings';
import {users} from '../../../server/src/db/schema/people';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';

const stack = stackForFile();

test('bad requests get a clear refusal and save nothing', async () => {
  const {owner, workspaceId, addPersonal} = await createTeam(stack);
  const post = {workspaceId, accountId: (await addPersonal()).id};
  const list = `/workspaces/${workspaceId}/posts`;
  const cases = [
    ['/posts', '{"caption": ', 400, 'could not be read'],
    ['/posts', {}, 400, 'accountId is missing'],
    ['/posts', {...post, caption: 7}, 400, 'caption is not valid'],
    ['/posts', {...post, caption: 'a\0b'}, 400, 'broken character'],
    ['/posts', {...post, caption: 'half \ud83d'}, 400, 'broken character'],
    ['/posts', {...post, caption: 'a'.repeat(10_001)}, 400, 'at most 10000'],
    ['/posts', {...post, caption: 'a'.repeat(2 ** 21)}, 413, 'at most 1 MB'],
    [
      '/posts',
      {...post, scheduledAt: '2030-01-01 10:00'},
      400,
      'with its offset',
    ],
    [
      '/posts',
      {...post, scheduledAt: '0000-01-01T10:00:00Z'},
      400,
      'Choose a year',
    ],
    ['/posts', {...post, status: 'published'}, 400, 'status is not valid'],
    [`${list}?limit=201`, undefined, 400, 'limit'],
    [`${list}?cursor=nonsense`, undefined, 400, 'cursor'],
    ['/posts/not-an-id', undefined, 404, 'post was not found'],
    ['/posts/%E0', undefined, 400, 'could not be read'],
    ['/nowhere', undefined, 404, 'address was not found'],
  ] as const;
  for (const [path, body, status, words] of cases) {
    const response = await fetch(stack.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${owner.token}`,
        'Content-Type': 'application/json',
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const {error} = await response.json();
    expect([response.status, error.message]).toEqual([
      status,
      expect.stringContaining(words),
    ]);
  }
  expect((await owner.call('listPosts', {workspaceId})).items).toEqual([]);
});

test('answers carry security headers', async () => {
  const {status, headers} = await fetch(`${stack.url}/healthz`);
  expect(status).toBe(200);
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self'");
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  expect(headers.has('X-Powered-By')).toBe(false);
});

test("a failed query's parameters stay out of the log", async () => {
  const row = {
    email: 'twice@ninefold.test',
    displayName: 'Twice',
    passwordHash: 'a secret',
  };
  const report = await stack.services.db
    .insert(users)
    .values([row, row])
    .catch(describeError);
  expect(JSON.stringify(report)).toContain('duplicate key');
  expect(JSON.stringify(report)).not.toContain('a secret');
});

test.each([
  ['DATABASE_URL', ''],
  ['PUBLIC_URL', 'ninefold.example'],
  ['PUBLIC_URL', 'https://example.com/ninefold'],
  ['SECRET_KEY', undefined],
  ['SECRET_KEY', 'too-short-to-be-safe'],
  ['SECRET_KEY', 'x'.repeat(40)],
  ['SMTP_URL', 'mail.example'],
  ['MAIL_FROM', undefined],
  ['PORT', 'eighty'],
])('%s=%s stops start-up by name, without showing the value', (name, value) => {
  const start = () => readSettings({...stack.env, [name]: value});
  expect(start).toThrow(name);
  expect(start).not.toThrow(value || 'undefined');
});

test('settings are read as people write them', () => {
  const settings = readSettings({
    ...stack.env,
    PUBLIC_URL: ' https://Ninefold.example/ ',
    PORT: '',
  });
  expect(settings).toMatchObject({
    PUBLIC_URL: 'https://ninefold.example',
    PORT: 3000,
  });
});
