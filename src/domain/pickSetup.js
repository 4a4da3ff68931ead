/**
 * The `Setup.config` for a valid Pick input. A list keeps the options of all three
 * list modes, so that one setup serves a class in each of them.
 */
export const createPickConfig = (input, toolInput) =>
  input.mode === "number"
    ? toolInput
    : {
        names: toolInput.names,
        count: input.nameCount,
        noRepeat: input.noRepeatNames,
        [input.teamField]: input[input.teamField],
      };

/** The fields of the Pick input that loading `setup` changes. */
export const getPickInputChanges = ({ id, mode, config }) => {
  if (mode === "number") {
    return {
      mode,
      minText: String(config.min),
      maxText: String(config.max),
      countText: String(config.count),
      noRepeatNumbers: config.noRepeat,
    };
  }
  const teamField = "teamSize" in config ? "teamSize" : "teamCount";
  return {
    mode,
    setupId: id,
    namesText: config.names.join("\n"),
    nameCount: config.count,
    noRepeatNames: config.noRepeat,
    teamField,
    [teamField]: config[teamField],
  };
};
