export const settings = {
  title: 'Settings',
  offline: 'Changes here need a connection.',
  workspace: {
    title: 'Workspace',
    ownerEdits: 'Only the Owner changes the name and the times.',
    postingTime: 'Default posting time',
    postingTimeUse: 'New posts and “Next free slot” start from this time.',
    rename: 'Rename workspace',
    time: 'Time',
    switch: 'Switch workspace',
  },
  timezone: {
    title: 'Timezone',
    search: 'Search by city or country',
    none: 'No timezone matches',
    noneHint: 'Try the country, or the nearest large city.',
    change: 'Change to {{zone}}?',
    changeEffect:
      'The whole team sees times in the new timezone. Scheduled posts still go out at the same moment.',
    confirm: 'Change timezone',
  },
  you: {
    title: 'You',
    displayName: 'Display name',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out and lose what is waiting?',
    waiting:
      'Changes and uploads that have not reached the server: {{total}}. Signing out discards them. To keep them, stay signed in until you are back online.',
    stay: 'Stay signed in',
  },
  plan: {
    title: 'Plan',
    none: 'No plan yet',
    unavailable: 'The plans could not be loaded.',
    failed: 'The store did not complete that. Try again.',
    current: 'Current plan',
    choose: 'Choose',
    chooseNamed: 'Choose {{name}}',
    restore: 'Restore purchases',
    restored: 'Your plan is restored',
    nothingToRestore: 'There is no purchase to restore',
  },
  parting: 'Leaving',
  handOver: {
    title: 'Hand over workspace',
    message:
      'Choose the new Owner. You stay on as a Member, and only they can hand it back.',
    alone:
      'Nobody else is in this workspace. Invite the new Owner under Accounts, Team first.',
    confirm: 'Hand over',
    done: '{{name}} is now the Owner',
  },
  leave: {
    title: 'Leave workspace',
    message:
      'You lose access to {{name}} and stop being an approver. Your posts and uploads stay. To come back you need a new invite.',
    confirm: 'Leave',
  },
  deleteWorkspace: {
    title: 'Delete workspace',
    message:
      'This deletes its posts, media and connected accounts for the whole team, and cannot be undone. Scheduled posts will not go out. What is published stays on the networks.',
    prompt: 'Type “{{name}}” to confirm',
  },
  deleteMe: {
    title: 'Delete my account',
    message:
      'You leave every workspace and are signed out everywhere. Your posts and uploads stay with their teams. This cannot be undone.',
    stillOwner:
      'First hand over or delete each workspace that you own: {{names}}.',
  },
  credit:
    'Icons by Font Awesome, under CC BY 4.0\nfontawesome.com/license/free',
} as const;
