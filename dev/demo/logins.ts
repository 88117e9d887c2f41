const password = 'ninefold-demo';

export const logins = {
  owner: {email: 'owner@ninefold.test', password, displayName: 'Café owner'},
  member: {
    email: 'member@ninefold.test',
    password,
    displayName: 'Social editor',
  },
};
