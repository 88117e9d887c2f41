import {sql} from 'drizzle-orm';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {isHealthy, startCopy} from '../../../dev/fleet/startCopy';
import {startRelay} from '../../../dev/fleet/startRelay';
import {startWithoutWorker} from '../../../dev/fleet/startWithoutWorker';
import {freePort} from '../../../dev/freePort';
import type {Stack} from '../../../dev/scratchStack';
import {openDatabase} from '../../../server/src/db/database';
import {transact} from '../../../server/src/db/transact';
import {queueMail} from '../../../server/src/mail/queueMail';
import {readSettings} from '../../../server/src/settings';
import {startServer} from '../../../server/src/startServer';
import type {Team} from '../../support/team';
import {eventually, publishingTeam} from './support';

const worker = {leaseMs: 1500, heartbeatMs: 200, sweepMs: 100, stallMs: 1000};
let stack: Stack;

beforeAll(async () => {
  stack = await startWithoutWorker();
});
afterAll(() => stack.close());

async function startProcess(options?: typeof worker, env = {}) {
  const copy = await startCopy({...stack.env, ...env}, options);
  onTestFinished(async () => {
    await copy.end();
  });
  return copy;
}

/** A copy in this process, whose way to the database can be broken. */
async function startBehindRelay() {
  const relay = await startRelay(stack.env.DATABASE_URL!);
  const PORT = String(await freePort());
  const settings = readSettings({...stack.env, PORT, DATABASE_URL: relay.url});
  const server = await startServer(settings, {worker});
  onTestFinished(() => server.close().finally(relay.close));
  return {relay, url: `http://127.0.0.1:${PORT}`};
}

/** Connects an account, whose import job then meets this trouble. Gives the job's calls so far. */
async function startSlowJob(
  team: Team,
  trouble: {error?: 'silence'; delayMs?: number},
) {
  const handle = `import_${team.workspaceId.slice(0, 8)}`;
  const {externalId} = stack.instagram.addAccount({handle});
  stack.instagram.failNext({call: 'list', externalId, ...trouble});
  await team.addBusiness(handle);
  return () => stack.instagram.calls('list', externalId);
}

test('killed after the network accepted a post: another copy finds it, and frees its jobs', async () => {
  const [doomed, team] = await Promise.all([
    startProcess(worker),
    publishingTeam(stack),
  ]);
  const jobRuns = await startSlowJob(team, {error: 'silence'});
  team.failNext({call: 'publish', error: 'silence', yetDone: true});
  const post = await team.postNow();
  await eventually(() => {
    expect(team.live()).toHaveLength(1);
    expect(jobRuns()).toHaveLength(1);
  });
  await doomed.end('SIGKILL');
  await startBehindRelay();

  const {externalPostId} = await team.reaches(post, {status: 'published'});
  expect(team.live()).toMatchObject([{id: externalPostId}]);
  expect(team.calls('publish')).toHaveLength(1);
  await eventually(() => expect(jobRuns()).toHaveLength(2));
});

test('SIGTERM finishes the call in flight and records it', async () => {
  const [copy, team] = await Promise.all([
    startProcess(),
    publishingTeam(stack),
  ]);
  team.failNext({call: 'publish', delayMs: 800});
  const post = await team.postNow();
  await eventually(() => expect(team.live()).toHaveLength(1));

  expect(await copy.end('SIGTERM')).toBe(0);
  expect(await team.read(post)).toMatchObject({
    status: 'published',
    externalPostId: team.live()[0]!.id,
  });
});

test('a call that outlasts the lease stays with its copy, and delays no other account', async () => {
  await Promise.all([startBehindRelay(), startBehindRelay()]);
  const [slow, other] = await Promise.all([
    publishingTeam(stack),
    publishingTeam(stack),
  ]);
  slow.failNext({call: 'publish', delayMs: 2 * worker.leaseMs});
  const post = await slow.postNow();
  const {lookAt, claim} = await slow.reaches(post, {
    sentAt: expect.any(String),
  });

  await slow.reaches(post, {
    claim,
    lookAt: expect.toSatisfy(end => end > lookAt!),
  });
  await other.reaches(await other.postNow(), {status: 'published'});
  await slow.reaches(post, {status: 'published'});
  expect(slow.calls('publish')).toHaveLength(1);
});

test('a PostgreSQL restart in the middle of a call is survived', async () => {
  const relay = await startRelay(stack.env.DATABASE_URL!);
  onTestFinished(relay.close);
  const [copy, team] = await Promise.all([
    startProcess(worker, {DATABASE_URL: relay.url}),
    publishingTeam(stack),
  ]);
  team.failNext({call: 'publish', delayMs: 300});
  const jobInFlight = await startSlowJob(team, {delayMs: 900});
  const inFlight = await team.postNow();
  await eventually(() => expect(team.live()).toHaveLength(1));
  await eventually(() => expect(jobInFlight()).not.toEqual([]));

  relay.cut();
  expect(await isHealthy(copy)).toBe(false);
  const meanwhile = await team.postNow();
  const to = 'restart@ninefold.test';
  await queueMail(stack.services.db, [
    {to, subject: 'Queued meanwhile', text: 'Hello'},
  ]);
  await eventually(() =>
    expect(Date.now()).toBeGreaterThan(team.live()[0]!.receivedAt + 1000),
  );
  relay.restore();

  await team.reaches(inFlight, {status: 'published'});
  await team.reaches(meanwhile, {status: 'published'});
  expect(team.liveCaptions()).toEqual([inFlight.caption, meanwhile.caption]);
  await eventually(async () => {
    expect(stack.mail.received(to)).toHaveLength(1);
    expect(await isHealthy(copy)).toBe(true);
  });
});

test('a connection that breaks as a transaction begins is not lost to the pool', async () => {
  const relay = await startRelay(stack.env.DATABASE_URL!);
  onTestFinished(relay.close);
  const db = openDatabase(relay.url, 1, stack.services.log);
  const ask = () => transact(db, tx => tx.execute(sql`select 1`));
  await ask();

  relay.cut();
  await expect(ask()).rejects.toThrow('begin');
  relay.restore();
  expect(db.$client.totalCount).toBe(0);
  expect(await ask()).toMatchObject({rowCount: 1});
  await db.$client.end();
});

test('a worker that stalls while the API answers fails /healthz, then resumes by itself', async () => {
  const copy = await startBehindRelay();
  const team = await publishingTeam(stack);
  const post = await team.schedule();
  await team.makeDue(post, 500);

  await stack.services.db.transaction(async tx => {
    await tx.execute(sql`lock table posts`);
    await eventually(async () =>
      expect((await fetch(`${copy.url}/healthz`)).status).toBe(503),
    );
  });

  await team.reaches(post, {status: 'published'});
  await eventually(async () => expect(await isHealthy(copy)).toBe(true));
  expect(team.live()).toHaveLength(1);
});

test('posts and jobs carry on when the database connections go silent', async () => {
  const {relay} = await startBehindRelay();
  const team = await publishingTeam(stack);
  relay.silence();

  await team.reaches(await team.postNow(), {status: 'published'});
  expect(team.live()).toHaveLength(1);
  await queueMail(stack.services.db, [
    {to: 'silence@ninefold.test', subject: 'Queued', text: 'Hello'},
  ]);
  await eventually(() =>
    expect(stack.mail.received('silence@ninefold.test')).not.toEqual([]),
  );
  // As TCP's keep-alive would in the end, so that the server can stop.
  relay.cut();
  relay.restore();
});
