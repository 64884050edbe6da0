/**
 * An expected failure with a named cause. Screens show the string `error.<code>`, filled in with `details`.
 */
export class Failure extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Failure';
    this.code = code;
    this.details = details;
  }
}
