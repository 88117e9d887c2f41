export const team = {
  members: 'Members',
  roles: {owner: 'Owner', member: 'Member'},
  roleAndAddress: '{{role}} · {{email}}',
  you: '{{name}} (you)',
  ownerEdits:
    'Only the Owner invites and removes people, and chooses approvers.',
  remove: {
    named: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message:
      'They lose access at once and stop being an approver. Their posts and uploads stay.',
    lastApprover: 'This leaves no approver for {{accounts}}.',
    confirm: 'Remove',
  },
  invite: {
    open: 'Invite by e-mail',
    message:
      'They get a code that works once, for this address, for {{days}} days.',
    send: 'Send invite',
    sent: 'Invite sent to {{email}}',
  },
  invites: {
    title: 'Invited',
    expires: 'Expires {{day}}',
    expired: 'Expired',
    resend: 'Resend',
    revoke: 'Revoke',
    revoked: 'The invite to {{email}} no longer works',
  },
  approvers: {
    title: 'Approvers',
    hint: 'Approvers get the push for posts that go out by hand, and can reconnect their account.',
    none: 'No approvers',
  },
} as const;
