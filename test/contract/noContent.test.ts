import { ENDPOINTS } from '../../src/api/endpoints';
import { setUpContractServer } from './setUpContractServer';

const server = setUpContractServer();

describe('GET /v1/no-content', () => {
  it('answers 204 with no redirect', async () => {
    const response = await server.fetchPath(ENDPOINTS.noContent);

    expect(response.status).toBe(204);
  });

  it('forbids caching', async () => {
    const response = await server.fetchPath(ENDPOINTS.noContent);

    expect(response.headers.get('Cache-Control')).toContain('no-store');
  });
});
