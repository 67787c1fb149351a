import fc from 'fast-check';

import { calculateSignature } from './searchSignature';

it('has every bit of the terms that a text contains', () => {
  const textArbitrary = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(fc.array(textArbitrary), textArbitrary, (terms, separator) => {
      const textWords = calculateSignature([terms.join(separator)]);
      const termWords = calculateSignature(terms);

      expect(termWords.map((word, index) => word & textWords[index])).toEqual(termWords);
    }),
    { seed: 1 },
  );
});
