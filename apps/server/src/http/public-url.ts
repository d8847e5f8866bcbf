import type { AddressInfo } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';

const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip'];

export const isLoopback = (host: string): boolean => /^(localhost|127\.[\d.]+|\[?::1\]?)$/.test(host);

/** Never taken from a request's Host header, which would let a stranger choose where sign-in links lead. */
export function publicUrlOf(app: FastifyInstance, settings: Settings): string {
  if (settings.PUBLIC_URL) return settings.PUBLIC_URL;
  const { address, port, family } = app.server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Whether a request came by a way that links to the server's own address would not lead back along. */
export function lacksPublicUrl({ headers, hostname, server }: FastifyRequest, settings: Settings): boolean {
  if (settings.PUBLIC_URL) return false;
  if (PROXY_HEADERS.some((name) => name in headers)) return true;
  return !isLoopback(hostname) && isLoopback(new URL(publicUrlOf(server, settings)).hostname);
}

/** Where a sign-in link for this caller starts. Null, with a line in the log, where it would lead nowhere. */
export function linkOriginFor(request: FastifyRequest, settings: Settings): string | null {
  if (!lacksPublicUrl(request, settings)) return publicUrlOf(request.server, settings);
  request.log.warn('A sign-in mail holds a code but no link. Set PUBLIC_URL to the address that people open.');
  return null;
}
