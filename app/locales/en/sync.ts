export const sync = {
  unreachable:
    'Ninefold cannot be reached. Check your connection and try again.',
  timeout: 'The server is taking too long to answer. Try again.',
  badAnswer: 'The server gave an answer that the app cannot read. Try again.',
  storageFull:
    'This device has no room left to keep the change. Free some space and try again.',
  postNowOffline:
    'Post now needs a connection. Try again when you are back online.',
  refused: 'A change that was waiting has been undone. {{reason}}',
  keptAsDraft:
    'A post could not be scheduled and is kept as a draft. {{reason}}',
  timePassed:
    'Its time had passed, or was too near, when the connection returned.',
  editKeptAsDraft:
    'Your edit came too late and is kept as a new draft. {{reason}}',
  postDeleted: 'The post had been deleted.',
  notSaved: 'A post could not be saved. {{reason}}',
  overwrote:
    'Your edit replaced a change that was made elsewhere while you were offline.',
  openPost: 'Open',
  copyText: 'Copy text',
  copied: 'Copied',
} as const;
