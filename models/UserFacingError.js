/** An error whose `message` is written for participants and is displayed unchanged. */
export class UserFacingError extends Error {
  constructor(message, { code = 'invalid-input', cause } = {}) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.code = code;
  }
}

/** Parses `value` with a zod `schema` and throws the first issue as a UserFacingError. */
export function parseUserInput(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new UserFacingError(result.error.issues[0].message);
  return result.data;
}
