const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Doubles with each failure, and is spread so that clients do not return together. */
function getReconnectDelay(failureCount) {
  const limit = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return limit * (0.5 + Math.random() / 2);
}

/**
 * Opens the realtime socket, and reopens it after every drop until `close` is called.
 * `onOpen` runs for each connection, since the server keeps nothing from the previous one.
 */
export function openSocket({ WebSocket, apiUrl, token, onOpen, onMessage, onDrop }) {
  const url = `${apiUrl.replace(/^http/, "ws")}/realtime`;
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connect() {
    // A subprotocol keeps the token out of the URL, and so out of proxies' logs.
    socket = new WebSocket(url, ["koyoi", `bearer.${token}`]);
    socket.onopen = () => {
      failureCount = 0;
      onOpen();
    };
    socket.onmessage = (event) => onMessage(JSON.parse(event.data));
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount));
      failureCount += 1;
      onDrop();
    };
  }

  connect();

  return {
    /** Drops the message while disconnected. */
    send(type, data) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ type, data }));
    },
    close() {
      clearTimeout(reconnectTimer);
      // Android ignores a close during the handshake.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
