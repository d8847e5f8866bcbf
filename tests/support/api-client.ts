import type { PushReply, Session } from '@field-service/domain';
import { type Dispatcher, Pool } from 'undici';

export type ApiClient = ReturnType<typeof connectApi>;

/** A lean HTTP client, so that load costs the sender little. Any reply but a success is thrown. */
export function connectApi(url: string, credentials: Record<string, string>) {
  const pool = new Pool(url);
  async function open(
    method: string,
    path: string,
    body?: string | Buffer,
    type = 'application/json',
  ): Promise<Dispatcher.ResponseData['body']> {
    const response = await pool.request({
      method,
      path,
      body,
      headers: body ? { ...credentials, 'content-type': type } : credentials,
    });
    if (response.statusCode >= 300)
      throw new Error(`${method} ${path}: ${response.statusCode} ${await response.body.text()}`);
    return response.body;
  }
  const send = async <Reply>(...request: Parameters<typeof open>): Promise<Reply> =>
    (await open(...request)).json() as Reply;
  return {
    open,
    send,
    get: <Reply>(path: string) => send<Reply>('GET', path),
    post: <Reply>(path: string, json: unknown) => send<Reply>('POST', path, JSON.stringify(json)),
  };
}

export const connectAs = ({ url }: { url: string }, { token }: Session): ApiClient =>
  connectApi(url, { authorization: `Bearer ${token}` });

export async function pushVisit(api: ApiClient, body: string | Buffer): Promise<void> {
  const { rejected } = await api.send<PushReply>('POST', '/sync/push', body);
  if (rejected.length > 0) throw new Error(JSON.stringify(rejected[0]));
}

/** As the client does on a fast link. */
export async function uploadFiles(
  api: ApiClient,
  files: Map<string, Buffer>,
  body = Buffer.concat([...files.values()]),
): Promise<void> {
  const ids = [...files.keys()];
  await api.post('/media/upload-urls', { ids });
  await api.send('PUT', `/media/files?ids=${ids}`, body, 'application/octet-stream');
}
