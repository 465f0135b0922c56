export const PASSWORD = 'correct horse';

/** A string body is sent as it is. */
export async function call(server, method, path, { token, body, headers } = {}) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export const authenticate = (server, path, email = 'ann@example.com', password = PASSWORD) =>
  call(server, 'POST', `/auth/${path}`, { body: { email, password } });

export const signUp = async (server, email?) =>
  (await authenticate(server, 'signup', email)).body.token;

export const putItems = (server, token, records) =>
  call(server, 'PUT', '/shopping-items', { token, body: { records } });

export const getItems = async (server, token, cursor = '') =>
  (await call(server, 'GET', `/shopping-items?updatedSince=${cursor}`, { token })).body;
