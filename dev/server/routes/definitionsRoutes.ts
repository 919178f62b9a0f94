import { ENDPOINTS } from '../../../src/api/endpoints';
import { createDefinitionsPublisher } from '../../fakes/definitions/createDefinitionsPublisher';
import { sendJson, type Route } from '../http';

export function createDefinitionsRoutes() {
  const publisher = createDefinitionsPublisher();
  const routes: Route[] = [
    {
      method: 'GET',
      path: ENDPOINTS.definitions,
      async handleRequest(_request, response) {
        const manifest = await publisher.readManifest();
        if (manifest) sendJson(response, manifest);
        else response.writeHead(404).end();
      },
    },
    {
      method: 'GET',
      // The file's name changes with each published version.
      get path() {
        const version = publisher.getPublishedRelease()?.version ?? '{version}';
        return `${ENDPOINTS.definitions}-${version}.db`;
      },
      handleRequest(_request, response) {
        const bytes = publisher.readFile();
        response.writeHead(200, { 'Content-Type': 'application/octet-stream' }).end(bytes);
      },
    },
  ];
  return { routes, ...publisher };
}
