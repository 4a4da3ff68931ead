export const HISTORY_PAGE_SIZE = 30;

const FIRST_PAGE_REQUEST = { beforeId: null };

/** The loaded part of the history. `request` is the page to load next, or null. */
export const createHistoryList = (tool) => ({
  tool,
  results: [],
  hasMore: true,
  hasFailed: false,
  request: FIRST_PAGE_REQUEST,
});

const requestNextPage = (list) =>
  list.request || !list.hasMore
    ? list
    : { ...list, request: { beforeId: list.results.at(-1)?.id ?? null } };

const addPage = (list, page) => ({
  ...list,
  results: list.request.beforeId === null ? page : [...list.results, ...page],
  hasMore: page.length === HISTORY_PAGE_SIZE,
  hasFailed: false,
  request: null,
});

/** A restored result older than every loaded one arrives with a later page. */
const addRestoredResult = (list, result) => {
  const isInLoadedRange =
    !list.hasMore || Number(result.id) > Number(list.results.at(-1)?.id);
  if (!isInLoadedRange || (list.tool !== null && result.tool !== list.tool)) {
    return list;
  }
  return {
    ...list,
    results: [...list.results, result].sort(
      (first, second) => second.id - first.id,
    ),
  };
};

/** Handles paging events and the result repository's change events. */
export const reduceHistoryList = (list, event) => {
  switch (event.type) {
    case "endReached":
      return requestNextPage(list);
    case "pageLoaded":
      return event.request === list.request ? addPage(list, event.page) : list;
    case "pageFailed":
      return { ...list, hasFailed: true, request: null };
    case "invalidated":
      return list.request === FIRST_PAGE_REQUEST
        ? list
        : { ...list, hasFailed: false, request: FIRST_PAGE_REQUEST };
    case "deleted":
      return {
        ...list,
        results: list.results.filter(({ id }) => id !== event.id),
      };
    case "restored":
      return addRestoredResult(list, event.result);
    default:
      throw new RangeError(`Unknown history event type "${event.type}"`);
  }
};
