import type { ReactElement } from 'react';

interface CameraArrowsProps {
  itemName: string;
  onStep: (offset: number) => void;
}

/** Centred on the side edges, which the app's own camera controls leave free. */
export function CameraArrows({ itemName, onStep }: CameraArrowsProps): ReactElement {
  return (
    <>
      <button
        className="camera-arrow"
        data-side="left"
        aria-label={`Previous ${itemName}`}
        onClick={() => onStep(-1)}
      >
        ❮
      </button>
      <button
        className="camera-arrow"
        data-side="right"
        aria-label={`Next ${itemName}`}
        onClick={() => onStep(1)}
      >
        ❯
      </button>
    </>
  );
}
