/** A problem that whoever runs the command can put right. It is shown as one line, with no stack. */
export class OperatorError extends Error {}

/** A 4xx answer, whose message names the cause. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string
  ) {
    super(message);
  }
}

/** A failed connection to a host with several addresses has only a code. */
export const reasonOf = (error: unknown): string => {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || String(error);
};
