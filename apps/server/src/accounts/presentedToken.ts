import { ApiError } from '@progress/api';
import { parse, serialize, type SerializeOptions } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { TOKEN_LIFETIME_MS } from './tokens';

export const COOKIE_NAME = 'progress_sign_in';
const COOKIE: SerializeOptions = { path: '/api', httpOnly: true, sameSite: 'strict' };

/** A request that has an Authorization header is judged by that alone. */
export function presentedToken(request: FastifyRequest): { kind: 'access' | 'cookie'; secret: string } {
  const { authorization, cookie = '' } = request.headers;
  if (authorization !== undefined) {
    const secret = /^Bearer (.+)$/i.exec(authorization)?.[1];
    if (!secret) throw new ApiError('unauthenticated');
    return { kind: 'access', secret };
  }
  const secret = parse(cookie)[COOKIE_NAME];
  if (!secret) throw new ApiError('unauthenticated');
  // Another site can make a browser send its cookie, but cannot add a header without our consent.
  if (!['GET', 'HEAD'].includes(request.method) && !request.headers['x-requested-with']) {
    throw new ApiError('cross_site_request');
  }
  return { kind: 'cookie', secret };
}

export function setSignInCookie(reply: FastifyReply, { publicUrl }: Services, secret: string): void {
  const secure = reply.request.protocol === 'https' || Boolean(publicUrl?.startsWith('https:'));
  const options = { ...COOKIE, secure, maxAge: TOKEN_LIFETIME_MS.cookie / 1000 };
  reply.header('Set-Cookie', serialize(COOKIE_NAME, secret, options));
}

export function clearSignInCookie(reply: FastifyReply): void {
  reply.header('Set-Cookie', serialize(COOKIE_NAME, '', { ...COOKIE, maxAge: 0 }));
}
