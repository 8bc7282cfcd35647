import { createSnippet } from './searchSnippet';

test('the passage with the most matching terms is selected and marked', () => {
  const passages = ['DHCP leases addresses to clients.', 'Routers run a DHCP relay for clients.'];
  expect(createSnippet(passages, ['dhcp', 'relay'])).toBe(
    'Routers run a **DHCP** **relay** for clients.',
  );
});

test('a sentence is preferred to a heading', () => {
  expect(createSnippet(['Jitter', 'Jitter means variation in packet delay.'], ['jitter'])).toBe(
    '**Jitter** means variation in packet delay.',
  );
});

test('the start of a passage is truncated before a late match', () => {
  expect(createSnippet(['one two three four five six seven eight nine ten'], ['nine'])).toBe(
    '…six seven eight **nine** ten',
  );
});

test('a spaced compound is marked as one span', () => {
  expect(createSnippet(['Use Cat 6A cable.'], ['cat6a'])).toBe('Use **Cat 6A** cable.');
});
