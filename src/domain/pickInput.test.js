import {
  DEFAULT_PICK_INPUT,
  inspectPickList,
  resolvePickInput,
} from "./pickInput";
import { createPickConfig, getPickInputChanges } from "./pickSetup";

const createInput = (changes) => ({ ...DEFAULT_PICK_INPUT, ...changes });
const resolveInput = (input) =>
  resolvePickInput(input, inspectPickList(input.namesText));

describe("resolvePickInput", () => {
  it.each([
    [
      { minText: "5", maxText: "4" },
      "Max is below Min. Raise Max or lower Min.",
    ],
    [{ countText: "101" }, "How many: Enter a whole number from 1 to 100."],
    [
      { maxText: "3", countText: "4", noRepeatNumbers: true },
      "1 to 3 holds only 3 numbers. Draw fewer or allow repeats.",
    ],
    [
      { mode: "names", namesText: "A\nB", nameCount: 3 },
      "The list has only 2 names. Draw fewer or add names.",
    ],
    [
      { mode: "teams", namesText: "A" },
      "Teams need at least 2 names. Add another.",
    ],
    [
      { mode: "teams", namesText: "A\nB", teamCount: 3 },
      "2 names can't fill 3 teams. Choose fewer teams or add names.",
    ],
  ])("refuses %j", (changes, message) => {
    expect(resolveInput(createInput(changes))).toMatchObject({
      toolInput: null,
      error: { message },
    });
  });

  it("accepts a range of one number", () => {
    const input = createInput({
      minText: "5",
      maxText: "5",
      noRepeatNumbers: true,
    });

    expect(resolveInput(input).toolInput).toEqual({
      min: 5,
      max: 5,
      count: 1,
      noRepeat: true,
    });
  });

  it("reports no error for an empty list", () => {
    expect(resolveInput(createInput({ mode: "order" }))).toEqual({
      toolInput: null,
      error: null,
    });
  });
});

describe("a Pick setup", () => {
  it.each([
    { minText: "-5", maxText: "5", countText: "3", noRepeatNumbers: true },
    {
      mode: "names",
      namesText: "A\nB",
      setupId: "7",
      nameCount: 2,
      noRepeatNames: true,
    },
    {
      mode: "teams",
      namesText: "A\nB\nC",
      setupId: "7",
      teamField: "teamSize",
      teamSize: 3,
    },
  ])("restores %j", (changes) => {
    const input = createInput(changes);
    const config = createPickConfig(input, resolveInput(input).toolInput);

    expect(
      createInput(getPickInputChanges({ id: "7", mode: input.mode, config })),
    ).toEqual(input);
  });
});
