/** A failure that the user can act on. The app shows the text at `errors.<code>`, filled in with `params`. */
export class AppError extends Error {
  constructor(code, params = {}, options = undefined) {
    super(code, options);
    this.name = "AppError";
    this.code = code;
    this.params = params;
  }
}
