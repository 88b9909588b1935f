// A page cannot listen on TCP. For each WebSocket at /tcp-relay, this opens a
// loopback server and relays its sockets to dev/services/backup/tcp.js.
import net from 'node:net';
import {WebSocketServer} from 'ws';

function relayServer(webSocket) {
  const sockets = new Map();
  const send = message => webSocket.send(JSON.stringify(message));

  const server = net.createServer(socket => {
    const socketId = crypto.randomUUID();
    sockets.set(socketId, socket);
    send({type: 'connection', socketId});
    socket.on('data', bytes =>
      send({type: 'data', socketId, data: bytes.toString('base64')}),
    );
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socketId);
      send({type: 'close', socketId});
    });
  });
  server.listen(0, '127.0.0.1', () =>
    send({type: 'listening', port: server.address().port}),
  );

  webSocket.on('message', json => {
    const {type, socketId, data} = JSON.parse(json);
    const socket = sockets.get(socketId);
    if (type === 'write') {
      socket?.write(data, 'base64', () => send({type: 'written', socketId}));
    } else if (type === 'end') {
      socket?.end();
    } else {
      socket?.destroy();
    }
  });
  webSocket.on('close', () => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
}

function attachRelay({httpServer}) {
  const webSocketServer = new WebSocketServer({noServer: true});
  httpServer.on('upgrade', (request, socket, head) => {
    const {origin, host} = request.headers;
    if (request.url === '/tcp-relay' && origin === `http://${host}`) {
      webSocketServer.handleUpgrade(request, socket, head, relayServer);
    }
  });
}

export function createTcpRelayPlugin() {
  return {
    name: 'tcp-relay',
    configureServer: attachRelay,
    configurePreviewServer: attachRelay,
  };
}
