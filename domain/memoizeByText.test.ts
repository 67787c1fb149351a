import { memoizeByText } from './memoizeByText';

it('returns the cached result for a repeated text', () => {
  const wrapText = memoizeByText((text) => ({ text }), 2);

  expect(wrapText('a')).toBe(wrapText('a'));
});

it('computes again once maxSize other texts have been cached', () => {
  const wrapText = memoizeByText((text) => ({ text }), 2);
  const firstResult = wrapText('a');
  wrapText('b');
  wrapText('c');

  expect(wrapText('a')).not.toBe(firstResult);
});
