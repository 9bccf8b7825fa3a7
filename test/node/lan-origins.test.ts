import os from 'node:os';
import { listLanOrigins } from '../../dev/lan-origins';

afterEach(() => jest.restoreAllMocks());

test('lists only the external IPv4 addresses', () => {
  jest.spyOn(os, 'networkInterfaces').mockReturnValue({
    lo0: [{ family: 'IPv4', address: '127.0.0.1', internal: true }],
    en0: [
      { family: 'IPv6', address: '2001:db8::7', internal: false },
      { family: 'IPv4', address: '192.0.2.7', internal: false },
    ],
  });
  expect(listLanOrigins(8081)).toEqual(['http://192.0.2.7:8081']);
});
