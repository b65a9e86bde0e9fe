import { LIMITS } from '@progress/domain';
import axios, { type AxiosRequestConfig, type AxiosResponseTransformer } from 'axios';
import { createRouteCaller, failureOf, NetworkError, parseJson } from '../routeCaller';
import { routes } from '../routes';
import { routePath } from '../routes/routeSpec';
import type { StoredSession } from '../schemas/sessions';
import { createAuthorizer } from './authorizer';
import type { FileUploader, ProgressClient, TokenKeeper, Transfer } from './progressClient';
import { checked, checkedBundle, checkedJpeg } from './replyChecks';
import { REQUEST_LIMIT_MS, withTimeLimit } from './timeLimit';

/**
 * An upload's progress counts bytes handed to the system, whose buffer can take a whole photo at once.
 * So each wait lasts until they could have left at 32 kbit/s: this many bytes in one time limit.
 */
const SLOWEST_BYTES_A_LIMIT = 80_000;

export interface HttpClientOptions {
  /** Ends in /api. */
  baseUrl: string;
  tokens: TokenKeeper;
  uploadFile: FileUploader;
  /** The server refused the tokens, and they could not be renewed. */
  onSignInNeeded?: () => void;
  limitMs?: number;
}

export function createHttpClient(options: HttpClientOptions): ProgressClient {
  const { baseUrl, tokens, uploadFile, limitMs = REQUEST_LIMIT_MS } = options;
  const call = createRouteCaller(axios.create({ baseURL: baseUrl, maxRedirects: 0 }));
  type Request<Reply> = (config: AxiosRequestConfig) => Promise<Reply>;

  const anonymous = <Reply>(request: Request<Reply>) =>
    withTimeLimit(limitMs, undefined, ({ signal }) => request({ signal }));
  const authorized = createAuthorizer(
    tokens,
    async (refreshToken) =>
      checked(
        routes.refresh.reply,
        await anonymous((config) => call('refresh', { body: { refreshToken } }, config)),
      ),
    options.onSignInNeeded,
  );

  /** The limit covers the whole request. */
  const small = <Reply>(request: Request<Reply>, transfer?: Transfer) =>
    authorized((headers) =>
      withTimeLimit(limitMs, transfer?.signal, ({ signal }) => request({ headers, signal })),
    );

  /** The limit covers each pause in the reply. */
  const large = <Reply>(request: Request<Reply>, transfer?: Transfer) =>
    authorized((headers) =>
      withTimeLimit(limitMs, transfer?.signal, (watchdog) =>
        request({
          headers,
          signal: watchdog.signal,
          onDownloadProgress({ loaded, total }) {
            watchdog.progressed();
            transfer?.onProgress?.(loaded, total ?? null);
          },
        }),
      ),
    );

  return {
    async signIn(email, password) {
      const reply = await anonymous((config) => call('signIn', { body: { email, password } }, config));
      const signedIn = checked(routes.signIn.reply, reply);
      await tokens.write({ token: signedIn.token, refreshToken: signedIn.refreshToken });
      return signedIn;
    },

    signOut: (transfer) => small((config) => call('signOut', {}, config), transfer),

    async changePassword(currentPassword, newPassword) {
      const body = { currentPassword, newPassword };
      const reply: unknown = await small((config) => call('changePassword', { body }, config));
      if (reply) throw new NetworkError('unexpected_reply');
    },

    listProjects: async (transfer) =>
      checked(routes.listProjects.reply, await large((config) => call('listProjects', {}, config), transfer)),

    async getBundle(projectId, known, transfer) {
      let etag: string | null = null;
      const readBundle: AxiosResponseTransformer = (text: string, headers) => {
        etag = headers.has('etag') ? String(headers.get('etag')) : null;
        return parseJson(text);
      };
      const input = { params: { projectId }, query: { since: known?.cursor } };
      try {
        const reply = await large((config) => {
          const headers = { ...config.headers, ...(known?.etag && { 'If-None-Match': known.etag }) };
          return call('getBundle', input, {
            ...config,
            headers,
            responseType: 'text',
            transformResponse: readBundle,
          });
        }, transfer);
        return { bundle: checkedBundle(reply), etag };
      } catch (error) {
        if (known && error instanceof NetworkError && error.status === 304) return null;
        throw error;
      }
    },

    async getOwnSessions(projectId, sessionIds, transfer) {
      const sessions: StoredSession[] = [];
      for (let start = 0; start < sessionIds.length; start += LIMITS.sessionsPerRequest) {
        const ids = sessionIds.slice(start, start + LIMITS.sessionsPerRequest).join(',');
        const input = { params: { projectId }, query: { ids } };
        const reply = await large((config) => call('getOwnSessions', input, config), transfer);
        sessions.push(...checked(routes.getOwnSessions.reply, reply));
      }
      return sessions;
    },

    async getItemHistory(projectId, itemId) {
      const reply = await large((config) =>
        call('getItemHistory', { params: { projectId, itemId } }, config),
      );
      return checked(routes.getItemHistory.reply, reply);
    },

    async getPhoto(params, size, transfer) {
      const request: Request<ArrayBuffer> = (config) => call('getPhoto', { params, query: { size } }, config);
      return checkedJpeg(await large(request, transfer));
    },

    uploadPhoto: ({ projectId, path, ...params }, transfer) =>
      authorized((auth) =>
        withTimeLimit(limitMs, transfer?.signal, async (watchdog) => {
          const startedAt = performance.now();
          const { status, body } = await uploadFile({
            path,
            url: `${baseUrl}${routePath(routes.uploadPhoto, params)}?projectId=${encodeURIComponent(projectId)}`,
            headers: { ...auth, 'Content-Type': 'image/jpeg' },
            signal: watchdog.signal,
            onProgress(bytes) {
              watchdog.progressed(startedAt + (limitMs * bytes) / SLOWEST_BYTES_A_LIMIT - performance.now());
              transfer?.onProgress?.(bytes, null);
            },
          }).catch(() => {
            throw new NetworkError('unreachable');
          });
          if (status >= 300) throw failureOf(status, parseJson(body));
          return checked(routes.uploadPhoto.reply, parseJson(body));
        }),
      ),

    async sendSession(sessionId, body, transfer) {
      const reply = await small(
        (config) => call('sendSession', { params: { sessionId }, body }, config),
        transfer,
      );
      return checked(routes.sendSession.reply, reply);
    },
  };
}
