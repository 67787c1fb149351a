import { type ReactElement, useState } from 'react';

import { formatLabelNo, getLabelSerial, MAX_LABEL_SERIAL } from '@/domain/labels/labelNo';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';

import { CameraArrows } from './CameraArrows';

interface SampleLabelViewProps {
  onScan: (data: string) => void;
}

/** A label whose code can be stepped or typed, so that foreign codes can be tried too. */
export function SampleLabelView({ onScan }: SampleLabelViewProps): ReactElement {
  const [code, setCode] = useState(formatLabelNo(1));

  function stepLabel(offset: number): void {
    const labelNo = parseLabelNo(code);
    const serial = labelNo ? getLabelSerial(labelNo) + offset : 1;
    setCode(formatLabelNo(Math.min(Math.max(serial, 1), MAX_LABEL_SERIAL)));
  }

  return (
    <>
      <form
        className="camera-label"
        onSubmit={(event) => {
          event.preventDefault();
          onScan(code);
        }}
      >
        <input
          aria-label="Sample label code"
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        <button>Simulate scan</button>
      </form>
      <CameraArrows itemName="sample label" onStep={stepLabel} />
    </>
  );
}
