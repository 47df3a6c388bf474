import axios from "axios";
import { AppError } from "../../core/errors.js";

function toAppError(error) {
  if (error instanceof AppError || !axios.isAxiosError(error)) return error;
  if (axios.isCancel(error)) return new AppError("cancelled");
  // No answer in time is the same to a seller as no signal: a crowded hall is connected but dead.
  if (!error.response) return new AppError("offline");
  const { status, data } = error.response;
  return Object.assign(new AppError(data?.code ?? (status === 413 ? "too_large" : "server_error")), { status });
}

/**
 * One device's connection to the backend. `http` is an axios instance that registers the device on first need, and
 * rejects with an `AppError` that has the reply's `status`. A request with `anonymous: true` carries no identity.
 * `register()` resolves to `{deviceId, token, holdsCircle}`.
 */
export function createHttp({ getIdentity, getCircle, ...axiosOptions }) {
  const http = axios.create({ timeout: 15_000, ...axiosOptions });
  let registration = null;

  async function introduce({ id: circleId, recoveryKey }) {
    const identity = await getIdentity();
    const options = { anonymous: true, headers: { Authorization: `Bearer ${identity.token}` } };
    const { data } = await http.post("/devices", { deviceId: identity.deviceId, circleId, recoveryKey }, options);
    return { ...identity, holdsCircle: data.holdsCircle };
  }

  // Once a run, and again when a restore has changed the circle, so that nothing is filed under the one before.
  async function register() {
    const circle = await getCircle();
    if (registration?.circleId !== circle.id) registration = { circleId: circle.id, done: introduce(circle) };
    const attempt = registration;
    return attempt.done.catch((error) => {
      if (registration === attempt) registration = null;
      throw error;
    });
  }

  http.interceptors.request.use(async (request) => {
    if (!request.baseURL) throw new AppError("no_server");
    if (!request.anonymous) request.headers.Authorization = `Bearer ${(await register()).token}`;
    return request;
  });
  http.interceptors.response.use(null, (error) => {
    // A server restored from its own backup may have forgotten this device.
    if (error.response?.status === 401) registration = null;
    throw toAppError(error);
  });

  return { http, register };
}
