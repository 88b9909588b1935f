// The page's side of dev/vite/tcp_relay_plugin.mjs.
import {Buffer} from 'buffer';
import EventEmitter from 'eventemitter3';
import {getFlag} from '../../flags';

class RelayedSocket extends EventEmitter {
  #send;

  constructor(send) {
    super();
    this.#send = send;
  }

  write(bytes, encoding, onWritten) {
    this.once('written', () => onWritten());
    this.#send({type: 'write', data: Buffer.from(bytes).toString('base64')});
  }

  end() {
    this.#send({type: 'end'});
  }

  destroy() {
    this.#send({type: 'destroy'});
  }
}

class RelayedServer extends EventEmitter {
  #sockets = new Map();
  #webSocket;
  #port;

  listen(options, onListening) {
    this.once('listening', onListening);
    this.#webSocket = new WebSocket(`ws://${location.host}/tcp-relay`);
    this.#webSocket.onmessage = ({data}) =>
      this.#handleMessage(JSON.parse(data));
    this.#webSocket.onerror = () =>
      this.emit('error', new Error('WebSocket to /tcp-relay failed'));
  }

  address() {
    return {port: this.#port};
  }

  close() {
    this.#webSocket.close();
  }

  #send(message) {
    if (this.#webSocket.readyState === WebSocket.OPEN) {
      this.#webSocket.send(JSON.stringify(message));
    }
  }

  #handleMessage({type, socketId, port, data = ''}) {
    if (type === 'listening') {
      this.#port = port;
      this.emit('listening');
    } else if (type === 'connection') {
      const socket = new RelayedSocket(message =>
        this.#send({...message, socketId}),
      );
      this.#sockets.set(socketId, socket);
      this.emit('connection', socket);
    } else {
      this.#sockets.get(socketId).emit(type, Buffer.from(data, 'base64'));
    }
  }
}

export const tcp = {
  createServer: onConnection =>
    new RelayedServer().on('connection', onConnection),
  getLocalAddress: async () =>
    getFlag('wifi', 'on') === 'on' ? '127.0.0.1' : null,
};
