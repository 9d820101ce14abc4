import { createContext, useContext } from 'react';

/** In pixels. Without it, the browser leaves hairline gaps at a fractional zoom. */
const OVERLAP = 1;

/** Provides the URL templates of the tile layers, from the bottom up. */
export const UrlTemplatesContext = createContext([]);

/** Stacks every layer at the z/x/y in `tile.url`. A layer that fails to load stays blank. */
export default function FakeTile({ tile, tileLoaded }) {
  const { url: coordinates, left, top, width, height } = tile;

  function handleLoadEnd({ type, currentTarget }) {
    currentTarget.hidden = type === 'error';
    tileLoaded();
  }

  return useContext(UrlTemplatesContext).map((urlTemplate, layerIndex) => (
    <img
      key={layerIndex}
      alt=""
      src={urlTemplate.replace('{z}/{x}/{y}', coordinates)}
      onLoad={handleLoadEnd}
      onError={handleLoadEnd}
      style={{ position: 'absolute', left, top, width: width + OVERLAP, height: height + OVERLAP }}
    />
  ));
}
