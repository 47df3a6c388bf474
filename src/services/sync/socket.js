import ReconnectingWebSocket from "partysocket/ws";

const REFUSED = 4403;

/**
 * Listens to the device's session, reconnecting with backoff. The server says `ready` on each connection, and a
 * refusal arrives as `refused`. `WebSocket` is needed only where there is no global one. Gives a function that closes it.
 */
export function listenToSession({ serverUrl, register, WebSocket }, onMessage) {
  // partysocket copies each message into a MessageEvent, which React Native does not define.
  globalThis.MessageEvent ??= class MessageEvent extends Event {};
  const socket = new ReconnectingWebSocket(`${serverUrl.replace(/^http/, "ws")}/sessions/socket`, [], {
    WebSocket,
    // Each device waits a different time, so that a restarted server is not met by the whole hall at once.
    minReconnectionDelay: 1000 + Math.random() * 3000,
    maxReconnectionDelay: 30_000 + Math.random() * 10_000,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 15_000,
    maxEnqueuedMessages: 0,
  });
  socket.onopen = () =>
    register().then(
      ({ token }) => socket.send(JSON.stringify({ token })),
      // The server drops a socket that stays silent, and the next one tries again.
      () => {},
    );
  socket.onmessage = ({ data }) => onMessage(JSON.parse(data));
  socket.onclose = ({ code }) => code === REFUSED && onMessage({ type: "refused" });
  return () => socket.close();
}
