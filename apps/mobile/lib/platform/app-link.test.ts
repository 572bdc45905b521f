import { expect, test } from 'vitest';
import { appInviteLink, serverInLink } from './app-link';

test.each([
  ['Join Home on Fundbook: https://Funds.example.org/join/K7MD4QXP.', 'https://funds.example.org'],
  [appInviteLink('http://10.0.0.2:8000', 'K7MD4QXP'), 'http://10.0.0.2:8000'],
  ['fundbook://join/K7MD4QXP', undefined],
  ['K7MD4QXP', undefined],
  [appInviteLink('https://funds.example.org@other.example', 'K7MD4QXP'), undefined],
  [appInviteLink('https://funds.еxample.org', 'K7MD4QXP'), undefined],
  ['fundbook://join/K7MD4QXP?server=%', undefined],
])('the server of %s is %s', (link, server) => {
  expect(serverInLink(link)).toBe(server);
});
