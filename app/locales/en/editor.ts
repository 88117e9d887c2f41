export const editor = {
  title: {new: 'New post', edit: 'Edit post', view: 'Post'},
  saveDraft: 'Save draft',
  schedule: 'Schedule',
  postNow: 'Post now',
  gone: {
    title: 'This post is gone',
    message:
      'It was deleted, or it is in a workspace that you are not part of.',
  },
  accounts: {
    label: 'Accounts',
    single: 'Account',
    missing: 'Choose at least one account',
    notLoaded: 'The accounts have not loaded yet. You can start writing.',
    none: 'Connect an account before you save a post.',
    noneForMember:
      'Ask the Owner to connect an account before you save a post.',
    connect: 'Connect account',
  },
  media: {
    label: 'Media',
    add: 'Add media',
    carousel: 'Carousel · {{count}} of {{max}}',
    photos: '{{count}} of {{max}} photos',
    slide: 'Slide {{number}}',
    arrange: 'Choose a slide to move, crop or remove it.',
    earlier: 'Move earlier',
    later: 'Move later',
    remove: 'Remove slide',
    crop: 'Crop',
    cropSlide: 'Crop slide',
    unknown:
      'Slide {{number}} could not be loaded. Remove it, or try again when you are online',
  },
  preview: {
    previous: 'Previous slide',
    next: 'Next slide',
    video: 'Video preview',
  },
  caption: {
    label: 'Caption',
    placeholder: 'Write a caption',
    length: '{{count, number}}/{{max, number}}',
    lengthOn: '{{network}} {{count, number}}/{{max, number}}',
    hashtags: '{{count}}/{{max}} hashtags',
  },
  when: {
    label: 'When',
    date: 'Date',
    time: 'Time',
    nextFreeSlot: 'Next free slot',
    clear: 'Remove date',
  },
  mode: {
    auto: 'Publishes by itself',
    autoExpired: 'Account needs reconnecting, or this post will fail',
    notify_one: '{{names}} gets a push to post it',
    notify_other: '{{names}} get a push to post it',
    nobody:
      'No approver, so nobody gets a push. It will wait in Calendar with a red badge',
    expired: 'It turns to Auto once the account is reconnected',
    byHand: 'Post by hand',
    byHandHint: 'To add music, or for a final approval',
    note: 'Note for the approver',
    notePlaceholder: 'The music to add, who to tag',
  },
  notice: {
    changedTitle: 'This post was changed elsewhere',
    changed: 'You now see the new version.',
    changedAround: 'Your own changes are kept, and the rest is up to date.',
    changedUnder: 'Saving puts your {{fields}} in place of theirs.',
    overwrote: 'Your save put your {{fields}} in place of theirs.',
    useTheirs: 'Use theirs',
    tookTheirs: 'You now see their {{fields}}',
    locked: 'It has gone out or is on its way. What you typed is still here.',
    deleted: 'It has been deleted. What you typed is still here.',
    keepAsDraft: 'Save as a new draft',
    restored: 'Your unsaved changes are back.',
    offline: 'You can save and schedule, but Post now needs a connection.',
    queuedNew:
      'This post is saved on this device. Nothing goes out until it has been sent.',
    queuedEdit:
      'Until your change has been sent, the post is still scheduled as it was.',
  },
  field: {
    accountId: 'account',
    mediaIds: 'media',
    caption: 'caption',
    scheduledAt: 'time',
    byHand: 'choice of posting by hand',
    note: 'note',
  },
  leave: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  unschedule: {
    title: 'Turn this post into a draft?',
    message: 'It will not go out until it is scheduled again.',
  },
  now: {
    title: 'Post now?',
    auto: 'It goes live at once on {{accounts}}.',
    notify:
      'It waits to be posted by hand on {{accounts}}, and the approvers are told now.',
  },
  remove: {
    title: 'Delete this post?',
    message: 'Its photos and videos stay in the Library.',
    published: 'It leaves Ninefold, but stays on {{network}}.',
  },
  done: {
    draft: 'Draft saved',
    scheduled: 'Scheduled for {{day}} at {{time}}',
    saved: 'Changes saved',
    queued: 'Saved on this device. Waiting for connection',
    queuedChange:
      'Waiting for connection. The post is still scheduled as it was',
    slow: 'The server is taking too long. This is saved on your device, and will be tried again',
    notPosted:
      'The post is saved, but Post now did not get through. {{reason}}',
    posting: 'On its way',
    deleted: 'Post deleted',
    notDeleted: 'Not deleted. {{reason}}',
  },
} as const;
