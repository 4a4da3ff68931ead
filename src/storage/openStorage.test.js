import { MemoryConnection } from "../../dev/testing/MemoryConnection";
import { openStorage } from "./openStorage";

const FIRST_RUN = "2027-01-08T10:00:00.000Z";

it("records trialStart on the first run", async () => {
  const { state } = await openStorage(
    await MemoryConnection.open(),
    new Date(FIRST_RUN),
  );

  expect(state.getValue("entitlement")).toEqual({
    trialStart: FIRST_RUN,
    proOwned: false,
    proCheckedAt: null,
  });
});

it("keeps trialStart on a later run", async () => {
  const connection = await MemoryConnection.open();
  await openStorage(connection, new Date(FIRST_RUN));

  const { state } = await openStorage(connection, new Date("2027-06-01"));

  expect(state.getValue("entitlement").trialStart).toBe(FIRST_RUN);
});
