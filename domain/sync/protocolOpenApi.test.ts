import publishedDocument from '@/docs/sync-openapi.json';

import { createOpenApiDocument } from './protocolOpenApi';

it('publishes the current schemas (npm run server:openapi regenerates the file)', () => {
  expect(publishedDocument).toEqual(createOpenApiDocument());
});
