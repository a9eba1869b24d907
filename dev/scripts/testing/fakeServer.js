/**
 * Usage: fakeServer.js graceful|hung
 * Starts a worker that listens on a free port, and never stops it. A hung server
 * ignores SIGINT, and its worker leads a separate process group.
 */
const { fork } = require('node:child_process');
const { createServer } = require('node:net');

const mode = process.argv[2];

function runWorker() {
  process.on('message', () => process.send('pong'));
  const server = createServer().listen(0, '127.0.0.1', () =>
    console.log(`listening on ${server.address().port}`),
  );
}

function runServer() {
  const isHung = mode === 'hung';
  const worker = fork(process.argv[1], ['worker'], { detached: isHung });
  worker.on('message', () => {
    console.log('the worker responded after SIGINT');
    process.exit();
  });
  process.on('SIGINT', () => {
    if (!isHung) {
      worker.send('ping');
    }
  });
}

if (mode === 'worker') {
  runWorker();
} else {
  runServer();
}
