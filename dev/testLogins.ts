export const TEST_PASSWORD = 'harbor-supply';

export const TEST_LOGINS = {
  admin: { email: 'ada@harbor.example', displayName: 'Ada Lindqvist', role: 'admin' },
  finance: { email: 'farah@harbor.example', displayName: 'Farah Haddad', role: 'finance' },
  staff: { email: 'ben@harbor.example', displayName: 'Ben Okafor', role: 'staff' },
  driver: { email: 'clara@harbor.example', displayName: 'Clara Nowak', role: 'staff' },
} as const;
