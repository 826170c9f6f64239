import { expect, test } from 'vitest';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

test('the document describes the routes with their bodies and replies, by shared schemas', async () => {
  const { paths, components } = await server.nobody.get('/openapi.json');
  const { requestBody, responses } = paths['/api/v1/applications/{id}/offers'].post;
  expect(requestBody.content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/NewOfferInput',
  });
  expect(components.schemas.NewOfferInput.required.sort()).toEqual([
    'feeCents',
    'rateCents',
    'startOn',
    'terms',
  ]);
  expect(responses[200].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Offer',
  });
  expect(components.schemas.Offer.properties).toHaveProperty('expiresAt');
  expect(Object.keys(responses.default.content)).toEqual(['application/problem+json']);
});
