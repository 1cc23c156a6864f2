import { createOpenApiDocument } from '@/schemas/pharmacyApiDocument';

console.log(JSON.stringify(createOpenApiDocument()));
