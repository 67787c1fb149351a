import { createOpenApiDocument } from '@/domain/sync/protocolOpenApi';

console.log(JSON.stringify(createOpenApiDocument()));
