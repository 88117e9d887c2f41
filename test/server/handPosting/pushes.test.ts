import {describe, expect, test} from 'vitest';
import {createClient} from '../../../dev/client';
import {alertUsers} from '../../../server/src/notifications/alertUsers';
import {listen} from '../../../dev/listen';
import {stackForFile} from '../../support/stackForFile';
import {PASSWORD, type Person} from '../../support/team';
import {addDevice, createHandTeam} from './support';

describe('with a gateway', () => {
  const stack = stackForFile();

  async function signInElsewhere({user}: Person) {
    const {token} = await createClient(stack.url).call('signIn', {
      email: user.email,
      password: PASSWORD,
    });
    return createClient(stack.url, token);
  }

  test('every device of every approver gets one push with the postId, and nobody else does', async () => {
    const team = await createHandTeam(stack);
    const second = await team.addMember('Second');
    await team.approve([team.approver, second]);
    const iPhone = await addDevice(team.approver, 'ios');
    const android = await addDevice(await signInElsewhere(team.approver));
    const browser = await addDevice(second, 'web');
    const owners = await addDevice(team.owner);

    const post = await team.addDuePost({caption: '😀'.repeat(1000)});
    for (const token of [iPhone, android, browser]) {
      expect(await team.pushesTo(token)).toMatchObject([
        {
          kind: 'reminder',
          postId: post.id,
          at: post.scheduledAt,
          title: 'Time to post to @harbor.daily',
        },
      ]);
    }
    expect(await team.pushesTo(owners)).toEqual([]);
    expect(await team.mailsTo(team.approver)).toEqual([]);

    // Each system has its own way to keep a push from standing beside the phone's own reminder.
    expect(stack.push.received(iPhone)[0]!.notification).toMatchObject({
      platform: 1,
      topic: 'app.ninefold',
      collapse_id: post.id,
      title: 'Time to post to @harbor.daily',
    });
    expect(stack.push.received(android)[0]!.notification).not.toHaveProperty(
      'title',
    );
  });

  test("a business account's post by hand gets a push, and no publish call", async () => {
    const team = await createHandTeam(stack);
    const business = await team.addBusiness();
    await team.approve([team.approver], business.id);
    const token = await addDevice(team.approver);
    const post = await team.addDuePost({
      accountId: business.id,
      byHand: true,
      note: 'Add the music',
    });
    expect(await team.pushesTo(token)).toMatchObject([{postId: post.id}]);
    expect(stack.instagram.calls('create', business.externalId)).toEqual([]);
    expect(stack.instagram.calls('publish', business.externalId)).toEqual([]);
  });

  test('a failed push is tried again, to that device alone', async () => {
    const team = await createHandTeam(stack);
    const [lucky, unlucky] = [
      await addDevice(team.approver),
      await addDevice(team.approver),
    ];
    const failed = stack.push.failNext(unlucky, 'full');
    await team.addDuePost();
    await failed;
    expect(await team.pushesTo(unlucky)).toHaveLength(1);
    expect(await team.pushesTo(lucky)).toHaveLength(1);
    expect(await team.mailsTo(team.approver)).toEqual([]);
  });

  test('while the gateway is down, an e-mail goes at once and the push follows', async () => {
    const team = await createHandTeam(stack);
    const token = await addDevice(team.approver);
    void stack.push.failNext(token, 'outage');
    await team.addDuePost();
    expect(await team.mailsTo(team.approver)).toHaveLength(1);
    expect(await team.pushesTo(token)).toHaveLength(1);
  });

  test.each(['ios', 'android'])(
    'a dead %s token is dropped, and its owner e-mailed',
    async platform => {
      const team = await createHandTeam(stack);
      const device = {pushToken: `uninstalled-${platform}`, platform};
      const {id} = await team.approver.call('registerDevice', device);
      expect((await team.approver.call('registerDevice', device)).id).toBe(id);
      stack.push.killToken(device.pushToken);
      await team.addDuePost();
      expect(await team.mailsTo(team.approver)).toHaveLength(1);
      expect((await team.approver.call('registerDevice', device)).id).not.toBe(
        id,
      );
    },
  );

  test('another user, sign-out and the toggle each stop one token, and no other', async () => {
    const team = await createHandTeam(stack);
    const [leaving, muted] = [
      await signInElsewhere(team.approver),
      await signInElsewhere(team.approver),
    ];
    const kept = await addDevice(team.approver);
    const handedOn = await addDevice(team.approver);
    const stopped = [
      handedOn,
      await addDevice(leaving),
      await addDevice(muted),
    ];
    await team.owner.call('registerDevice', {
      pushToken: handedOn,
      platform: 'android',
    });
    await leaving.call('signOut', {});
    await muted.call('forgetDevice', {});

    await team.addDuePost();
    expect(await team.pushesTo(kept)).toHaveLength(1);
    expect(stopped.flatMap(token => stack.push.received(token))).toEqual([]);
  });

  test('removal from the team stops pushes and e-mails, also those already on their way', async () => {
    const team = await createHandTeam(stack);
    const {workspaceId, approver} = team;
    const token = await addDevice(approver);
    await team.owner.call('removeMember', {
      workspaceId,
      userId: approver.user.id,
    });
    await team.addDuePost();
    await alertUsers(
      stack.services.db,
      [approver.user.id],
      {kind: 'publishing', title: 'Late', body: '', workspaceId},
      {mail: true},
    );
    expect(await team.pushesTo(token)).toEqual([]);
    expect(await team.mailsTo(approver)).toEqual([]);
  });

  test('a reminder that is still on its way when the post is done is not sent', async () => {
    const team = await createHandTeam(stack);
    const {id: postId, workspaceId} = await team.addDuePost();
    await team.approver.call('markPosted', {postId});
    await team.allSent();
    const token = await addDevice(team.approver);
    await alertUsers(stack.services.db, [team.approver.user.id], {
      kind: 'reminder',
      title: 'Late',
      body: '',
      workspaceId,
      postId,
    });
    expect(await team.pushesTo(token)).toEqual([]);
  });

  test('Send a test reaches this device only, and says how it went', async () => {
    const {approver} = await createHandTeam(stack);
    const send = async () => (await approver.call('sendTestPush', {})).outcome;
    const other = await addDevice(await signInElsewhere(approver));
    expect(await send()).toBe('noDevice');
    const token = await addDevice(approver, 'ios');
    void stack.push.failNext(token, 'outage');
    expect(await send()).toBe('failed');
    expect(await send()).toBe('sent');
    expect(stack.push.received(token)).toMatchObject([
      {message: {kind: 'test'}},
    ]);
    expect(stack.push.received(other)).toEqual([]);
  });
});

describe('with no gateway', () => {
  const stack = stackForFile({env: {PUSH_GATEWAY_URL: ''}});

  test('an open app hears on the live channel, and an e-mail with a link goes at once', async () => {
    const team = await createHandTeam(stack);
    await addDevice(team.approver);
    const live = await listen(stack, team.approver.token);
    const post = await team.addDuePost();

    expect(await team.mailsTo(team.approver)).toMatchObject([
      {
        subject: 'Time to post to @harbor.daily',
        text: expect.stringContaining(`${stack.url}/app/manual/${post.id}`),
      },
    ]);
    await expect
      .poll(() => live.events.filter(({type}) => type === 'alert'))
      .toMatchObject([{message: {postId: post.id}}]);
    expect(stack.push.received()).toEqual([]);
    expect(await team.approver.call('sendTestPush', {})).toEqual({
      outcome: 'noGateway',
    });
    live.close();
  });
});
