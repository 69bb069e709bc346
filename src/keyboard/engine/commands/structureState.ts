/** What the Markdown, line and Tab commands keep between key presses. */
export interface StructureState {
  /** Values of `Field.position`. SKELETON */
  stops: number[];
}

export const createStructureState = (): StructureState => ({ stops: [] });

export const hasNextStop = (state: StructureState): boolean =>
  state.stops.length > 0;
