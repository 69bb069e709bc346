/** A position that the Next key visits. Stops are kept in reading order. */
export interface Stop {
  /** The value of `Field.position` at the end of the placeholder. */
  readonly position: number;
  /** The text that typing at `position` replaces. It may be empty. */
  readonly placeholder: string;
}

/**
 * Returns the stops after an edit that ended at position `editEnd` and changed the
 * text's length by `offset`. An edit at or after a stop removes that stop.
 */
export const shiftStops = (
  stops: Stop[],
  editEnd: number,
  offset: number,
): Stop[] =>
  stops
    .filter(
      ({ position, placeholder }) => position - placeholder.length > editEnd,
    )
    .map((stop) => ({ ...stop, position: stop.position + offset }));

/** Returns `added`, followed by those of `stops` that lie after them. */
export const addStops = (stops: Stop[], added: Stop[]): Stop[] => [
  ...added,
  ...stops.filter((stop) =>
    added.every(({ position }) => position < stop.position),
  ),
];
