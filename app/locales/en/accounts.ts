export const accounts = {
  views: {label: 'Show', accounts: 'Accounts', team: 'Team'},
  connect: 'Connect account',
  reconnect: 'Reconnect',
  reconnectNamed: 'Reconnect {{name}}',
  empty: {
    title: 'No accounts yet',
    owner:
      'Connect Instagram or X, and your posts go out on time by themselves.',
    member: 'Ask the Owner to connect Instagram or X.',
  },
  kind: {
    business: 'Business',
    personal: 'Personal · posted by hand',
    shorttext: 'Short-text',
  },
  status: {connected: 'Connected', expired: 'Expired'},
  trouble: {
    cannotPublish: 'Posts cannot publish until it is reconnected.',
    failed_one: '{{count}} post failed.',
    failed_other: '{{count}} posts failed.',
    scheduled_one: '{{count}} post is scheduled.',
    scheduled_other: '{{count}} posts are scheduled.',
    expiresSoon:
      'Access ends {{time}}. Reconnect before then to keep publishing.',
    askOthers: 'The Owner or an approver can reconnect it.',
  },
  approvers: {
    none: 'No approvers',
    named_one: 'Approver: {{names}}',
    named_other: '{{count}} approvers: {{names}}',
    title: 'Approvers for @{{handle}}',
    explainer:
      'Approvers get a push when a post has to be posted by hand, and can reconnect this account.',
  },
  remove: {
    named: 'Remove {{name}}',
    title: 'Remove @{{handle}}?',
    confirm: 'Remove account',
    noPosts: 'It has no posts in Ninefold.',
    posts_one: 'Its {{count}} post will be deleted from Ninefold for good.',
    posts_other: 'Its {{count}} posts will be deleted from Ninefold for good.',
    scheduled_one: '{{count}} scheduled post will not go out.',
    scheduled_other: '{{count}} scheduled posts will not go out.',
    kept: 'What is published stays on {{network}}, and your photos and videos stay in the Library.',
    done: '@{{handle}} was removed',
  },
  ways: {
    signIn: 'Sign in with {{network}}',
    signInHint: {
      photo: 'For Business and Creator accounts. Posts publish by themselves.',
      shorttext: 'Text and photos publish by themselves.',
    },
    handle: 'Add a personal account',
    handleHint:
      'Just the handle. Approvers get a push when it is time to post by hand.',
    token: 'Use an access token',
    tokenHint:
      'For a Business or Creator account that signing in does not list.',
    notSetUp: 'Not set up',
    notSetUpHint:
      'Whoever runs your Ninefold server has to set up {{network}} sign-in first.',
  },
  handle: {
    label: 'Instagram handle',
    placeholder: '@yourname or a profile link',
    hint: 'Instagram lets no app publish to a personal account. You plan its posts here, and an approver posts each one from their phone.',
    submit: 'Add account',
  },
  token: {
    label: 'Access token',
    hint: 'In Meta Business settings, open System users, assign the Instagram account and generate a token that may publish.',
    idLabel: 'Instagram account id',
    idHint:
      'The long number under the account’s name in Meta Business settings.',
    submit: 'Connect',
  },
  signIn: {
    as: 'Sign in to {{network}} as @{{handle}}. Its posts and approvers stay as they are.',
    openInBrowser: 'Open in browser',
    loadFailed:
      'The sign-in page did not load. Check your connection, or open it in your browser.',
    noBrowser: 'No browser could be opened on this device.',
    finishing: 'Finishing the sign-in',
    failed: 'Not connected',
  },
  choose: {
    title: 'Choose accounts',
    explainer:
      'This sign-in covers several accounts. Choose those that this workspace manages.',
    submit_one: 'Connect {{count}} account',
    submit_other: 'Connect {{count}} accounts',
  },
  connected: {
    title_one: 'Account connected',
    title_other: '{{count}} accounts connected',
    again: 'Account reconnected',
    auto: 'Scheduled posts now publish by themselves.',
    personal: 'Choose who gets the push when it is time to post.',
    chooseApprovers: 'Choose approvers',
  },
  gone: {
    title: 'Account not found',
    message:
      'It has been removed, or belongs to a workspace that you are not in.',
  },
  ownerOnly: 'Only the Owner connects accounts',
} as const;
