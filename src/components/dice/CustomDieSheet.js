import { useRef, useState } from "react";
import { MAX_DIE_SIDES, MIN_DIE_SIDES } from "../../config/limits";
import { parseInteger } from "../../domain/integerText";
import { formatInteger } from "../../domain/text";
import AppButton from "../common/AppButton";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import IntegerField from "../common/IntegerField";
import TopSheet from "../common/TopSheet";

/** The error waits for a submit, since "1" is also the start of a valid "14". */
const CustomDieSheet = ({ initialText, onSubmit, onClose }) => {
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputRef = useRef(null);
  const { value: sides, error } = parseInteger(text, {
    min: MIN_DIE_SIDES,
    max: MAX_DIE_SIDES,
  });
  const visibleError = wasSubmitted && error;

  const handleSubmit = () =>
    error ? setWasSubmitted(true) : onSubmit({ sides });

  return (
    <TopSheet
      title="Custom die"
      inputRef={inputRef}
      footer={<AppButton label="Use this die" onPress={handleSubmit} />}
      onClose={onClose}
    >
      <AppText tone="secondaryText">{`Number of sides, from ${MIN_DIE_SIDES} to ${formatInteger(MAX_DIE_SIDES)}`}</AppText>
      <IntegerField
        ref={inputRef}
        label="Number of sides"
        value={text}
        hasError={Boolean(visibleError)}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      {visibleError && <InlineMessage message={error} />}
    </TopSheet>
  );
};

export default CustomDieSheet;
