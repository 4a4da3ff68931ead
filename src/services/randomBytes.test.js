import { createRandomByteReader } from "./randomBytes";

it("returns the source's bytes in order across a refill", () => {
  let nextValue = 0;
  const readRandomBytes = createRandomByteReader((buffer) =>
    buffer.set(buffer.map(() => nextValue++ % 251)),
  );

  const bytes = Array.from({ length: 400 }, () => [
    ...readRandomBytes(3),
  ]).flat();

  expect(bytes).toEqual(
    Array.from({ length: 1200 }, (_, index) => index % 251),
  );
});

it("refills again after a refill has thrown", () => {
  const getRandomValues = jest.fn((buffer) => buffer.fill(7));
  getRandomValues.mockImplementationOnce(() => {
    throw new Error("No entropy");
  });
  const readRandomBytes = createRandomByteReader(getRandomValues);
  expect(() => readRandomBytes(4)).toThrow("No entropy");

  expect([...readRandomBytes(4)]).toEqual([7, 7, 7, 7]);
});
