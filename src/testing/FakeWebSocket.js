/** Replaces the global WebSocket. A test acts as the server through `FakeWebSocket.latest`. */
export class FakeWebSocket {
  static instances = [];

  static get latest() {
    return FakeWebSocket.instances.at(-1);
  }

  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  emitOpen() {
    this.onopen?.();
  }

  emitChange(resource, id = null) {
    this.onmessage?.({ data: JSON.stringify({ resource, id }) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  global.WebSocket = FakeWebSocket;
});
