import { EventEmitter } from "node:events";

type ScriptStep = [event: string, payload?: { gameId: string }];

/** The part of socket.io-client's `Socket` that the app uses. */
class ScriptedSocket {
  connected = false;
  connectCount = 1;
  subscriptions: string[][] = [];
  readonly events = new EventEmitter();

  constructor(
    readonly url: string,
    readonly options: object,
  ) {}

  on(event: string, listener: (payload: unknown) => void) {
    this.events.on(event, listener);
  }

  removeAllListeners() {
    this.events.removeAllListeners();
  }

  emit(event: string, { gameIds }: { gameIds: string[] }, acknowledge: () => void) {
    if (event !== "games:subscribe") throw new Error(`The server has no handler for ${event}.`);
    this.subscriptions.push(gameIds);
    acknowledge();
  }

  connect() {
    this.connectCount += 1;
  }

  disconnect(reason = "io client disconnect") {
    if (!this.connected) return;
    this.connected = false;
    this.events.emit("disconnect", reason);
  }
}

/** Plays the server's side of the latest socket. A connection stays pending until a test answers. */
class ScriptedEmitter {
  sockets: ScriptedSocket[] = [];

  get socket() {
    const socket = this.sockets.at(-1);
    if (!socket) throw new Error("The app has opened no socket.");
    return socket;
  }

  reset() {
    this.sockets = [];
  }

  acceptConnection() {
    this.socket.connected = true;
    this.socket.events.emit("connect");
  }

  refuseConnection(message: string) {
    this.socket.events.emit("connect_error", new Error(message));
  }

  dropConnection() {
    this.socket.disconnect("io server disconnect");
  }

  /** Delivers each event as the server does: a game's event needs a subscription to that game. */
  playScript(...steps: ScriptStep[]) {
    const { connected, events, subscriptions } = this.socket;
    for (const [event, payload] of steps) {
      const isInRoom = !payload || subscriptions.at(-1)?.includes(payload.gameId);
      if (connected && isInRoom) events.emit(event, payload ?? {});
    }
  }
}

export const emitter = new ScriptedEmitter();

/** Replaces socket.io-client's `io` in every test. */
export function io(url: string, options: object) {
  const socket = new ScriptedSocket(url, options);
  emitter.sockets.push(socket);
  return socket;
}
