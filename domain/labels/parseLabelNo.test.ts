import { parseScannedLabelNo } from './labelNo';
import { parseLabelNo } from './parseLabelNo';

it.each(['123', 'd123', 'D-000123', 'Ｄ－０００１２３', 'Dー000123', ' D - 123 ', '000123'])(
  'reads the typed number "%s"',
  (text) => {
    expect(parseLabelNo(text)).toBe('D-000123');
  },
);

it.each(['', 'D-', '1234567', 'A-12', '12 3', '-123', '1.5'])(
  'refuses the typed text "%s"',
  (text) => {
    expect(parseLabelNo(text)).toBeNull();
  },
);

it.each(['123', '4901234567894', 'd-000123', 'D-000123\n'])(
  'ignores the scanned code %j',
  (data) => {
    expect(parseScannedLabelNo(data)).toBeNull();
  },
);
