/** Calls the API with one token. A call resolves to `{status, body, headers}`, whatever the status. */
export function clientOf(url, token = undefined) {
  const call =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const raw = body instanceof Uint8Array;
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && {
            'content-type': raw ? 'application/octet-stream' : 'application/json',
          }),
          ...headers,
        },
        body: raw ? body : JSON.stringify(body),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const json = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: json ? JSON.parse(bytes.toString()) : bytes,
      };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
