import { getBody, request } from './client.ts';

export async function createCredential(admin) {
  const { secret } = await getBody(request(admin).post('/integration/api-secret'));
  const { clientId } = await getBody(request(admin).get('/integration'));
  return { clientId, secret };
}

export const requestAsPartner = ({ clientId, secret }) => request().auth(clientId, secret);
