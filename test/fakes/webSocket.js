/** Returns a WebSocket class whose `instances` the test drives as the server. */
export function createFakeWebSocket() {
  return class FakeWebSocket {
    static OPEN = 1;
    static CLOSED = 3;
    static instances = [];

    readyState = 0;
    sentMessages = [];

    constructor(url, protocols) {
      this.url = url;
      this.protocols = protocols;
      FakeWebSocket.instances.push(this);
    }

    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }

    close() {
      this.readyState = FakeWebSocket.CLOSED;
      this.onclose?.();
    }

    accept() {
      this.readyState = FakeWebSocket.OPEN;
      this.onopen?.();
    }

    receive(type, data) {
      this.onmessage?.({ data: JSON.stringify({ type, data }) });
    }
  };
}
