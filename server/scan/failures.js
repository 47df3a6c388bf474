import { ApiError } from "../errors.js";

const STATUS = {
  image_unreadable: 422,
  scan_empty: 422,
  scan_refused: 422,
  scan_failed: 502,
  scan_unavailable: 503,
  scan_timeout: 504,
};

/** A scan that cost nothing, by its code. */
export const scanFailure = (code) => new ApiError(STATUS[code], code);
