/** The first element of the key of the user document. */
export const SESSION_KEY = 'session';
/** The first element of the key of an employment with its employer. */
export const ACCOUNT_KEY = 'account';
/** Queries whose key starts with this element are invalidated whenever the account changes. */
export const HISTORY_KEY = 'history';
