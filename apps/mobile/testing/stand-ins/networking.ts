// What React Native's XMLHttpRequest hands its requests to. It reaches this computer alone.
import { File } from 'expo-file-system';
import { EventEmitter } from 'node:events';
import { hasNetwork } from './net-info';

const { fetch, FormData: NodeFormData } = globalThis;
const events = new EventEmitter().setMaxListeners(0);

/** The address of every request that the app has tried. */
export const requestedUrls: string[] = [];

async function multipartOf(form, headers) {
  // Android's OkHttp throws on any other type.
  if (!(headers['content-type'] ?? 'multipart/').startsWith('multipart/')) throw new Error('Not multipart');
  const body = new NodeFormData();
  for (const { fieldName, uri, name, type } of form.getParts()) {
    if (!type) throw new Error('Binary FormData part needs a content-type header.');
    body.append(fieldName, new Blob([await new File(uri).bytes()], { type }), name);
  }
  return body;
}

async function send(id, { method, url, headers, data, responseType }) {
  await Promise.resolve();
  if (!hasNetwork() || new URL(url).hostname !== '127.0.0.1') throw new Error('Unable to resolve host');
  const body = data?.getParts ? await multipartOf(data, headers) : data;
  const response = await fetch(url, { method, headers, body });
  const content = Buffer.from(await response.arrayBuffer());
  events.emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
  events.emit('didReceiveNetworkData', [id, content.toString(responseType === 'base64' ? 'base64' : 'utf8')]);
}

export default {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _trackingName, url, headers, data, responseType, _incremental, _timeout, onId) {
    const id = requestedUrls.push(url);
    onId(id);
    void send(id, { method, url, headers, data, responseType })
      .catch((error) => error.message)
      .then((failure) => events.emit('didCompleteNetworkResponse', [id, failure, false]));
  },
  abortRequest() {},
};
