import { createHttpClient } from '@progress/api';
import axios, { AxiosError } from 'axios';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';

const FAULTS = {
  ...{ droppedRequest: 20, heldRequest: 30, droppedReply: 45 },
  ...{ cutUpload: 20, serverFailure: 10, killedWaiting: 15 },
};
const NO_LIMIT_MS = 3_600_000;
const broken = () => new AxiosError('The link broke', 'ECONNRESET');
const refusal = (error) => error.response ?? Promise.reject(error);

/** Promises a whole photo, sends part of it and hangs up. */
async function cutUpload({ server, chance }, { url, headers, data }) {
  const upload = httpRequest(`${server.origin()}/api${url}`, {
    method: 'PUT',
    agent: false,
    headers: { ...headers, 'Content-Length': data.length },
  });
  upload.on('error', () => {});
  upload.write(data.subarray(0, chance.between(1, data.length - 1)), () => upload.socket.end());
  await once(upload, 'close').catch(() => {});
}

/** A proxy or a slow link hands the request over after the phone has given up on it. */
async function deliverLate(world, phone, request) {
  const reply = world.server.deliver({ ...request, signal: undefined });
  const { status, data } = await reply.catch(refusal);
  world.note('lateRequest', phone.name, request.method, request.url, status);
  if (status >= 500) world.fail(new Error(`${request.url} gave ${data}`));
  if (String(data).includes('later_send_stored')) world.note('overtakenSend');
}

/**
 * One request of a phone. The rest of the world may move while it is on its way there or back,
 * which is how a history interleaves its actors and stays repeatable.
 */
async function carry(world, phone, life, request) {
  const { server, chance } = world;
  // The app holds a phone's other requests back until its token is renewed.
  const meanwhile = () => world.meanwhile(request.url.includes('/auth/') ? phone : null);
  const isRecord = request.method === 'put' && !request.url.includes('/photos/');

  life.proceed();
  await meanwhile();
  let fault = chance.happens(world.faultRate * (isRecord ? 2 : 1)) ? chance.weighted(FAULTS) : null;
  if (fault === 'cutUpload' && !Buffer.isBuffer(request.data)) fault = 'droppedReply';
  if (fault) world.note(fault, phone.name, request.method, request.url);
  if (fault === 'cutUpload') await cutUpload(world, request);
  if (fault === 'heldRequest') world.hold(phone, () => deliverLate(world, phone, request), { isRecord });
  if (['cutUpload', 'droppedRequest', 'heldRequest'].includes(fault)) throw broken();

  if (fault === 'serverFailure') server.failQuery(chance.between(1, 12));
  const failedBefore = server.failedQueries();
  const reply = server.deliver(request);
  const { status, data } = await reply.catch(refusal);
  server.failQuery(0);
  // Previews travel together, so the query that fails may be another request's.
  const isExcused = server.failedQueries() > failedBefore;
  if (status >= 500 && !isExcused) world.fail(new Error(`${request.url} gave ${data}`));
  if (status === 401) world.note('refusedToken', phone.name);

  if (fault === 'killedWaiting') life.end();
  if (isRecord && status === 200) world.arrived(phone, { replyLost: life.ended || fault === 'droppedReply' });
  await meanwhile();
  life.proceed();
  if (fault === 'droppedReply') throw broken();
  return reply;
}

/** The app's own HTTP client, over a link that breaks. */
export function connectPhone(world, phone, life) {
  const adapter = (request) => carry(world, phone, life, request);
  const uploads = axios.create({ adapter, responseType: 'text', maxRedirects: 0, validateStatus: null });
  const usualAdapter = axios.defaults.adapter;
  // The client takes its transport from the defaults, at the moment that it is made.
  axios.defaults.adapter = adapter;
  const client = createHttpClient({
    baseUrl: '',
    limitMs: NO_LIMIT_MS,
    tokens: life.guard(phone.tokens),
    onSignInNeeded: () => (phone.signedOut = true),
    async uploadFile({ path, url, headers }) {
      const { status, data } = await uploads.put(url, Buffer.from(phone.disk.get(path)), { headers });
      return { status, body: data };
    },
  });
  axios.defaults.adapter = usualAdapter;
  return client;
}
