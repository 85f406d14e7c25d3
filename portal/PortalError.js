/** An expected failure, which the command line prints as one line without a stack trace. */
export class PortalError extends Error {}
