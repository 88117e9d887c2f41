export const sync = {
  noNetwork: 'You are offline. {{effect}}',
  noAnswer: 'Ninefold is not answering. {{effect}}',
  unreachable:
    'Ninefold cannot be reached. Check your connection and try again.',
  timeout: 'The server is taking too long to answer. Try again.',
  badAnswer: 'Ninefold is not answering properly. Try again in a moment.',
  storageFull:
    'This device has no room left to keep the change. Free some space and try again.',
  keepOpen:
    'Keep Ninefold open until your change is confirmed. This device has no room to store it.',
  postNowOffline:
    'Post now needs a connection. Try again when you are back online.',
  refused: 'A change that was waiting has been undone. {{reason}}',
  keptAsDraft:
    'A post could not be scheduled and is kept as a draft. {{reason}}',
  timePassed:
    'Its time had passed, or was too near, when it reached the server.',
  editKeptAsDraft:
    'Your edit came too late and is kept as a new draft. {{reason}}',
  postDeleted: 'The post had been deleted.',
  notSaved: 'A post could not be saved. {{reason}}',
  overwrote:
    'Your edit replaced a change that was made elsewhere while it was waiting.',
  openPost: 'Open',
  copyText: 'Copy text',
  copied: 'Copied',
} as const;
