export function toPhoto({ id, width, height }) {
  return { id, url: `/photos/${id}`, thumbnailUrl: `/photos/${id}/thumbnail`, width, height };
}
