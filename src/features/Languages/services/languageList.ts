export const removeLanguageId = (ids: string[], id: string): string[] =>
  ids.filter((otherId) => otherId !== id);

/** Moves `id` if `ids` already has it. */
export const insertLanguageId = (
  ids: string[],
  id: string,
  index: number,
): string[] => {
  const otherIds = removeLanguageId(ids, id);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
};

/** Changes nothing if `ids` already has `newId`. */
export const replaceLanguageId = (
  ids: string[],
  id: string,
  newId: string,
): string[] =>
  ids.includes(newId)
    ? ids
    : ids.map((otherId) => (otherId === id ? newId : otherId));
