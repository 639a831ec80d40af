export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

export const ACTORS = ['owner', 'otherUser', 'deletedUser', 'signedOut'] as const;
export type Actor = (typeof ACTORS)[number];

/** The operations that the rules allow, by collection and actor. They must deny all others. */
export const ACCESS_MATRIX: Record<string, Partial<Record<Actor, Operation[]>>> = {
  users: { owner: ['get'] },
  employers: { owner: ['get', 'list'], otherUser: ['get', 'list'] },
  employments: { owner: ['get', 'list'] },
  accruals: { owner: ['get', 'list'] },
  settlements: { owner: ['get', 'list'] },
  withdrawals: { owner: ['get', 'list', 'create'] },
  payoutCards: { owner: ['get', 'list', 'create', 'update', 'delete'] },
  interestRequests: { owner: ['get', 'list', 'create'] },
  accrualConfirmations: {},
  auditEvents: {},
  dev: {},
  'dev/outbox/messages': {},
  'dev/processor/payouts': {},
  employerApiKeys: {},
  employerSettings: {},
  loginCodes: {},
  payoutJobs: {},
  payrollImports: {},
  periodClosures: {},
  rateLimits: {},
  rosterEntries: {},
};
