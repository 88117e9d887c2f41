export const welcome = {
  pitch: {
    title: 'See the feed before it goes out',
    message:
      'Plan your grid as a team, and have Instagram and X posts published on time.',
  },
  fields: {
    name: 'Your name',
    optional: 'Optional',
    email: 'E-mail',
    password: 'Password',
    passwordRule: 'At least {{length}} characters',
    showPassword: 'Show',
    hidePassword: 'Hide',
    workspaceName: 'Workspace name',
  },
  haveInvite: 'I have an invite code',
  signedInAs: 'Signed in as {{email}}',
  lostWorkspace:
    'You no longer have access to the workspace that was open. Its Owner can tell you more.',
  signIn: {
    title: 'Sign in',
    message: 'Plan the feed, and post on time.',
    expired:
      'Your session has ended. Sign in again to carry on: anything unsent is still on this device.',
    forgot: 'Forgot your password?',
    isNew: 'New to Ninefold?',
  },
  signUp: {
    title: 'Sign up',
    message: 'One account for all your teams.',
    isKnown: 'Already have an account?',
  },
  reset: {
    title: 'Reset password',
    message: 'Enter your address and we will e-mail you a code.',
    send: 'Send code',
    haveCode: 'I already have a code',
    sent: 'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    signsOut: 'A new password signs you out on every other device.',
    code: 'Code',
    password: 'New password',
    submit: 'Set password',
    again: 'Send another code',
  },
  invite: {
    title: 'Accept invite',
    message: 'Enter the code from your invite e-mail.',
    code: 'Invite code',
    find: 'Continue',
    role: 'You are invited to upload and schedule with this team as a Member.',
    sentTo: 'Invite for {{email}}',
    join: 'Join workspace',
    signUp: 'Sign up to join',
    signIn: 'Sign in to join',
    otherAddress:
      'You are signed in as {{email}}. Sign out to join with the invited address, or ask the Owner to invite this one.',
  },
  picker: {
    title: 'Choose a workspace',
    current: 'Open now',
  },
  create: {
    title: 'Create workspace',
    message:
      'A workspace holds one brand’s accounts, media and posts. You will be its Owner.',
    nameHint: 'Your brand or your client',
  },
} as const;
