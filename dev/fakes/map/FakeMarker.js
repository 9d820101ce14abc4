import { createContext, useContext } from 'react';

/** Provides pigeon-maps' `{ latLngToPixel }`. */
export const ProjectionContext = createContext(null);

export default function FakeMarker({ coordinate, anchor, zIndex, onPress, children }) {
  const { latLngToPixel } = useContext(ProjectionContext);
  const [left, top] = latLngToPixel([coordinate.latitude, coordinate.longitude]);
  const transform = `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`;

  return (
    <div
      className="pigeon-click-block"
      onClick={onPress}
      style={{ position: 'absolute', left, top, zIndex, transform, cursor: 'pointer' }}
    >
      {children}
    </div>
  );
}
