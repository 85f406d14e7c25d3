import { TimeoutError } from 'p-timeout';
import { UserFacingError } from '../models/UserFacingError.js';

const WRONG_CREDENTIALS = "That email and password don't match. Check them and try again.";

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/email-already-in-use': 'An account with this email already exists. Sign in instead.',
  'auth/invalid-email': 'Enter an email address such as name@example.org.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a longer password with letters, digits and symbols.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled. Contact your project coordinator.',
};

/** Firestore Lite reports a failed connection as `unknown`, and the Functions SDK as `internal`. */
const REASONS_BY_CODE = {
  unknown: 'network',
  'functions/internal': 'network',
  'auth/network-request-failed': 'network',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'permission-denied': 'rejected',
  'invalid-argument': 'rejected',
  unauthenticated: 'session',
  'functions/unauthenticated': 'session',
  'auth/user-token-expired': 'session',
  'auth/invalid-user-token': 'session',
};

const FAILURE_MESSAGES = {
  network: "Couldn't reach the server. Check your connection and try again.",
  timeout: 'The server is taking too long to answer. Try again.',
  server: 'The server had a problem. Try again in a moment.',
  rejected: "The server didn't accept this. If it keeps happening, contact your project coordinator.",
  session: 'Your session has expired. Sign in again.',
  unexpected: 'Something went wrong. Try again.',
};

/** Returns the key of FAILURE_MESSAGES that describes `error`. */
export function getFailureReason(error) {
  if (error instanceof TimeoutError) return 'timeout';
  return REASONS_BY_CODE[error.code] ?? (error.name === 'FirebaseError' ? 'server' : 'unexpected');
}

export function getErrorMessage(error) {
  if (error instanceof UserFacingError) return error.message;
  return MESSAGES_BY_CODE[error.code] ?? FAILURE_MESSAGES[getFailureReason(error)];
}
