// PLACEHOLDER
export function NeighborNoteScreen(): null {
  return null;
}
