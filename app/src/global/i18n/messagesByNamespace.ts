import { cardsMessages } from './messages/cards';
import { commonMessages } from './messages/common';
import { errorsMessages } from './messages/errors';
import { explainerMessages } from './messages/explainer';
import { failuresMessages } from './messages/failures';
import { homeMessages } from './messages/home';
import { insightsMessages } from './messages/insights';
import { onboardingMessages } from './messages/onboarding';
import { personalLimitMessages } from './messages/personalLimit';
import { profileMessages } from './messages/profile';
import { shellMessages } from './messages/shell';
import { statementMessages } from './messages/statement';
import { transactionsMessages } from './messages/transactions';
import { withdrawMessages } from './messages/withdraw';

export const messagesByNamespace = {
  cards: cardsMessages,
  common: commonMessages,
  errors: errorsMessages,
  explainer: explainerMessages,
  failures: failuresMessages,
  home: homeMessages,
  insights: insightsMessages,
  onboarding: onboardingMessages,
  personalLimit: personalLimitMessages,
  profile: profileMessages,
  shell: shellMessages,
  statement: statementMessages,
  transactions: transactionsMessages,
  withdraw: withdrawMessages,
};
