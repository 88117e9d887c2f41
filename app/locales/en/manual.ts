export const manual = {
  // A team often has one handle on both networks.
  title: {photo: 'Post to @{{handle}}', shorttext: 'Post to @{{handle}} on X'},
  untitled: 'Post by hand',
  someone: 'A former member',
  you: 'you',
  when: {
    today: 'today at {{time}}',
    due: 'Due {{when}}',
    justNow: 'just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
  },
  waiting: {
    count_one: '{{count}} post is waiting for you',
    count_other: '{{count}} posts are waiting for you',
    open: 'Post it',
    show: 'Show',
    hide: 'Hide',
    claimed: '{{name}} is posting it',
    snoozed: 'Snoozed until {{time}}',
  },
  slides: {
    label: 'Slides',
    slide: 'Slide {{position}} of {{total}}',
  },
  caption: {showAll: 'Show all', showLess: 'Show less'},
  note: 'Note for the approver',
  offline: 'This post may have changed.',
  claimed: {
    title: '{{name}} is posting this',
    message: 'They began {{when}}. Check with them before you take over.',
    takeOver: 'Take over',
    needsConnection: 'Take over needs a connection, so that they are told.',
  },
  notYours: {
    title: 'Waiting for {{names}}',
    message: 'Only this account’s approvers and the Owner can post it.',
  },
  snoozed: 'Snoozed until {{time}}. You can still post it now.',
  steps: {
    done: 'Done',
    copy: {
      title: 'Copy caption',
      hint: 'Exactly as it was written',
      done: 'Copied',
      empty: 'This post has no caption',
      changed: 'The caption has changed. Copy it again',
      failed: 'Copying was not allowed. Select the caption above and copy it.',
    },
    save: {
      title: 'Save media to phone',
      hint_one: 'Into your gallery',
      hint_other: 'All {{count}} into your gallery, in order',
      browserHint_one: 'To this device',
      browserHint_other: 'All {{count}} to this device, numbered',
      empty: 'This post has no media',
      progress: '{{saved}} of {{count}} saved',
      done_one: 'Saved',
      done_other: '{{count}} of {{count}} saved, in order',
      again: {
        title: 'Already saved',
        message:
          'Save again only if you cannot find it, as that makes a second copy.',
        confirmLabel: 'Save again',
      },
      failed:
        'Saving stopped. Check your connection and free space, then tap again for the rest.',
      denied: {
        title: 'Allow access to your photos',
        message:
          'Ninefold saves this post’s media to your gallery so that you can pick it in {{network}}. Allow photo access in Settings, then come back.',
      },
    },
    open: {
      title: 'Open network app',
      photo: 'In Instagram as @{{handle}}, pick the media and paste',
      shorttext: 'In X as @{{handle}}, text filled in',
      shorttextWithMedia: 'In X as @{{handle}}, add the saved photos',
      afterSaving: 'Once the media is saved',
      done: 'Opened {{network}}',
      missing:
        '{{network}} is not installed on this phone. Install it, sign in as @{{handle}} and tap again.',
      blocked:
        'Your browser blocked the new tab. Allow pop-ups for this site and try again.',
      failed: '{{network}} did not open. Open it yourself, then come back.',
      changed: 'This post was just changed. Look it over, then tap again.',
      unchecked: {
        title: 'This post could not be checked',
        message:
          'Ninefold cannot reach the server. A teammate may have changed, moved or already posted it.',
        confirmLabel: 'Open anyway',
      },
    },
  },
  markPosted: 'Mark as posted',
  skip: 'Skip',
  edit: 'Edit post',
  reopen: 'Undo or add link',
  snooze: {
    button: 'Snooze',
    title: 'Snooze this post',
    message: 'Its approvers are reminded again.',
    for10: 'For 10 minutes',
    for60: 'For an hour',
  },
  link: {
    askTitle: 'Did it go out?',
    askMessage: 'Tell the team if it is live on @{{handle}}.',
    notYet: 'Not yet',
    optional: 'Link to the post (optional)',
    label: 'Link to the post',
    placeholder: 'Paste it from Copy link',
    add: 'Add link',
    view: 'View on {{network}}',
  },
  outcome: {
    posted: 'Posted',
    alreadyPosted: 'Already posted',
    postedBy: 'Marked as posted by {{name}}, {{when}}.',
    published: 'Ninefold published it. There is nothing left to do.',
    skipped: 'Skipped',
    skippedBy: 'Skipped by {{name}}, {{when}}. Edit it to schedule it again.',
    moved: 'Not due yet',
    movedTo: 'This post is now set for {{when}}, {{zone}}.',
    draft: 'Back in drafts',
    draftMessage: 'This post was taken off the schedule, so do not post it.',
    auto: 'No longer posted by hand',
    autoMessage: 'This post was set to publish automatically.',
    next_one: 'Next post',
    next_other: 'Next post ({{count}} waiting)',
  },
  gone: {
    title: 'This post is gone',
    message:
      'It was deleted, or it belongs to a workspace that you are not in. There is nothing to post.',
  },
  alert: {open: 'Open'},
  prompt: 'Get a notification when it is your time to post.',
  settings: {
    title: 'Notifications',
    toggle: 'Push notifications',
    hint: 'On this device, when a post is yours to post or needs attention',
    offHint: 'Posts still wait in Calendar, and e-mail reminders still come',
    test: 'Send a test',
    localTest: {
      title: 'This is a test reminder',
      body: 'You will be told like this when it is time to post.',
    },
    result: {
      pushed: 'Sent. It should arrive in a moment.',
      local:
        'Shown by this device itself, as push is not set up. It hears of new posts whenever Ninefold syncs.',
      inAppOnly:
        'It shows only inside Ninefold, as notifications are not allowed.',
      failed:
        'The push could not be delivered. Try again, or tell whoever runs your server.',
    },
    warnings: {
      unasked: {
        title: 'Notifications are not allowed yet',
        message:
          'You approve posts, and this device cannot tell you when one is due.',
      },
      denied: {
        title: 'Notifications are turned off',
        message:
          'You approve posts, and this device cannot tell you when one is due.',
      },
      deniedInBrowser: {
        title: 'Notifications are turned off',
        message:
          'You approve posts, and could miss one. Allow notifications in this site’s settings, beside the address bar.',
      },
      unsupported: {
        title: 'This browser shows no notifications',
        message:
          'You are told while Ninefold is open, and by e-mail. The phone app can do more.',
      },
      inexact: {
        title: 'Reminders may come late',
        message:
          'Allow “Alarms & reminders” for Ninefold so that they come on time.',
      },
    },
    allow: 'Allow',
  },
} as const;
