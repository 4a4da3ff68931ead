import {
  createHistoryList,
  HISTORY_PAGE_SIZE,
  reduceHistoryList,
} from "./historyList";

const createPage = (firstId, length = HISTORY_PAGE_SIZE) =>
  Array.from({ length }, (_, index) => ({
    id: String(firstId - index),
    tool: "dice",
  }));

const loadPage = (list, page) =>
  reduceHistoryList(list, { type: "pageLoaded", request: list.request, page });
const restoreResult = (list, result) =>
  reduceHistoryList(list, { type: "restored", result });

describe("reduceHistoryList", () => {
  it("requests the page before the last loaded id", () => {
    const list = loadPage(createHistoryList(null), createPage(100));

    expect(reduceHistoryList(list, { type: "endReached" }).request).toEqual({
      beforeId: "71",
    });
  });

  it("requests nothing after a short page", () => {
    const list = loadPage(createHistoryList(null), createPage(3, 3));

    expect(reduceHistoryList(list, { type: "endReached" }).request).toBeNull();
  });

  it("replaces the list with the first page after an invalidation", () => {
    const list = reduceHistoryList(
      loadPage(createHistoryList(null), createPage(100)),
      { type: "invalidated" },
    );

    expect(loadPage(list, createPage(101)).results).toEqual(createPage(101));
  });

  it("ignores a page that was requested before an invalidation", () => {
    const pagingList = reduceHistoryList(
      loadPage(createHistoryList(null), createPage(100)),
      { type: "endReached" },
    );
    const list = reduceHistoryList(pagingList, { type: "invalidated" });

    expect(
      reduceHistoryList(list, {
        type: "pageLoaded",
        request: pagingList.request,
        page: createPage(70),
      }),
    ).toBe(list);
  });

  it("orders a restored result by its numeric id", () => {
    const list = loadPage(createHistoryList(null), [{ id: "11" }, { id: "9" }]);

    expect(restoreResult(list, { id: "10" }).results).toEqual([
      { id: "11" },
      { id: "10" },
      { id: "9" },
    ]);
  });

  it("leaves a restored result beyond the loaded range to a later page", () => {
    const list = loadPage(createHistoryList(null), createPage(100));

    expect(restoreResult(list, { id: "5" })).toBe(list);
  });

  it("leaves out a restored result of another tool", () => {
    const list = loadPage(createHistoryList("dice"), createPage(3, 3));

    expect(restoreResult(list, { id: "4", tool: "coin" })).toBe(list);
  });
});
