import { createFakeWebSocket } from "../../test/fakes/webSocket";
import { openSocket } from "./socket";

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function openTestSocket() {
  const WebSocket = createFakeWebSocket();
  const onMessage = jest.fn();
  const socket = openSocket({
    WebSocket,
    apiUrl: "https://api.example.com",
    token: "abc",
    onOpen() {},
    onDrop() {},
    onMessage,
  });
  return { socket, connections: WebSocket.instances, onMessage };
}

/** Drops the latest connection and returns the milliseconds until the next attempt. */
function measureReconnectDelay(connections) {
  const dropTime = Date.now();
  connections.at(-1).close();
  jest.advanceTimersToNextTimer();
  return Date.now() - dropTime;
}

test("sends the token as a subprotocol and not in the URL", () => {
  const { connections } = openTestSocket();

  expect(connections[0]).toMatchObject({ url: "wss://api.example.com/realtime", protocols: ["koyoi", "bearer.abc"] });
});

test("passes on each message as an object", () => {
  const { connections, onMessage } = openTestSocket();

  connections[0].receive("post:counts", { like_count: 3 });

  expect(onMessage).toHaveBeenCalledWith({ type: "post:counts", data: { like_count: 3 } });
});

test("drops a message that is sent before the connection opens", () => {
  const { socket, connections } = openTestSocket();

  socket.send("posts:subscribe", { post_ids: [] });

  expect(connections[0].sentMessages).toEqual([]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])("doubles the reconnect delay up to a limit, with a jitter of %d", (jitter, expectedDelays) => {
  jest.spyOn(Math, "random").mockReturnValue(jitter);
  const { connections } = openTestSocket();

  const delays = expectedDelays.map(() => measureReconnectDelay(connections));

  expect(delays).toEqual(expectedDelays);
});

test("starts from the shortest delay again after a connection opens", () => {
  const { connections } = openTestSocket();
  measureReconnectDelay(connections);
  measureReconnectDelay(connections);

  connections.at(-1).accept();

  expect(measureReconnectDelay(connections)).toBeLessThanOrEqual(1000);
});

test("does not reconnect after close", () => {
  const { socket, connections } = openTestSocket();
  connections[0].close();

  socket.close();
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});
