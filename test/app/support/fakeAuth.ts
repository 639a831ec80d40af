import { jest } from '@jest/globals';

// No listener is ever called, as when the SDK waits for a server that does not respond.
export const onAuthStateChanged = jest.fn(() => () => {});
export const onIdTokenChanged = jest.fn(() => () => {});
export const getIdTokenResult = jest.fn();
export const signOut = jest.fn(async () => {});
