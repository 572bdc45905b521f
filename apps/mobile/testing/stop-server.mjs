export default () => globalThis.stopFundbookServer();
