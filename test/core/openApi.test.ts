import {expect, test} from 'vitest';
import {openApiDocument} from '../../dev/openApi';

test('docs/openapi.json matches the endpoints; `npm run openapi` rewrites it', async () => {
  await expect(
    `${JSON.stringify(openApiDocument(), null, 2)}\n`,
  ).toMatchFileSnapshot('../../docs/openapi.json');
});
