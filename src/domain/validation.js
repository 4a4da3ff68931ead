/** Input that only the saving transaction can refuse. `message` is shown to the user. */
export class InputError extends Error {
  name = "InputError";
}

/** @throws {RangeError} unless `value` is an integer in [min, max]. */
export const assertIntegerInRange = (parameterName, value, min, max) => {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(
      `${parameterName} must be an integer from ${min} to ${max}, received ${value}`,
    );
  }
};
