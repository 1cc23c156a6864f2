import publishedDocument from '@/docs/openapi.json';
import { createOpenApiDocument } from '@/schemas/pharmacyApiDocument';

test('docs/openapi.json equals the output of "npm run generate:openapi"', () => {
	expect(publishedDocument).toEqual(createOpenApiDocument());
});

test('the document defines exactly the schemas that it refers to', () => {
	const references = JSON.stringify(publishedDocument).matchAll(/#\/components\/schemas\/(\w+)/g);

	expect(new Set(Array.from(references, ([, name]) => name))).toEqual(
		new Set(Object.keys(publishedDocument.components.schemas)),
	);
});
