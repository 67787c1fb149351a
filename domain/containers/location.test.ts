import { formatLocation, sortNaturally } from './location';

it('omits the empty parts of a location', () => {
  expect(formatLocation({ site: '本社', shelf: '', position: '3' })).toBe('本社 › 3');
});

it('sorts digit runs by value', () => {
  expect(sortNaturally(['棚10', '棚２', '棚1'], String)).toEqual(['棚1', '棚２', '棚10']);
});
