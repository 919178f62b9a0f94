import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { ENDPOINTS } from '../../src/api/endpoints';
import { leaseReplySchema, regionsReplySchema } from '../../src/api/vpn/vpnSchemas';

const { paths, components } = parse(readFileSync('docs/openapi.yaml', 'utf8'));

it('documents exactly the paths that the app uses', () => {
  const fixedPaths = Object.keys(paths).filter(path => !path.includes('{'));

  expect(fixedPaths.sort()).toEqual(Object.values(ENDPOINTS).sort());
});

it.each([
  ['VpnRegions', regionsReplySchema],
  ['VpnSession', leaseReplySchema],
])('gives an example of %s that the app accepts', (schemaName, replySchema) => {
  expect(replySchema.isValidSync(components.schemas[schemaName].example)).toBe(true);
});
