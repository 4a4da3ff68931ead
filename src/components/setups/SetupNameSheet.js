import { useRef, useState } from "react";
import { normalizeName } from "../../domain/nameList";
import { findSetupByName, findSetupNameError } from "../../domain/setups";
import AppButton from "../common/AppButton";
import AppText from "../common/AppText";
import ButtonPair from "../common/ButtonPair";
import InlineMessage from "../common/InlineMessage";
import TextField from "../common/TextField";
import TopSheet from "../common/TopSheet";

/**
 * Asks for a setup's name and calls `onSubmit(name, replacedSetup)`. A name in
 * `otherSetups` is an error, or with `canReplace` a question.
 */
const SetupNameSheet = ({
  title,
  submitLabel,
  initialName = "",
  otherSetups,
  canReplace = false,
  onSubmit,
  onClose,
}) => {
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const inputRef = useRef(null);
  const name = normalizeName(text);
  const existingSetup = findSetupByName(otherSetups, name);
  const error =
    existingSetup && !canReplace
      ? `“${existingSetup.name}” already exists. Choose another name.`
      : findSetupNameError(name);
  const isAskingToReplace =
    wasSubmitted && canReplace && existingSetup !== undefined;

  const handleSave = async () => {
    if (!isSaving) {
      setIsSaving(true);
      await onSubmit(name, existingSetup);
      setIsSaving(false);
    }
  };

  const handleSubmit = () =>
    error || existingSetup ? setWasSubmitted(true) : handleSave();

  const handleChangeText = (newText) => {
    setText(newText);
    setWasSubmitted(false);
  };

  const footer = isAskingToReplace ? (
    <ButtonPair
      secondary={{ label: "Cancel", onPress: () => setWasSubmitted(false) }}
      primary={{ label: "Replace", onPress: handleSave }}
    />
  ) : (
    <AppButton label={submitLabel} onPress={handleSubmit} />
  );

  return (
    <TopSheet
      title={title}
      inputRef={inputRef}
      footer={footer}
      onClose={onClose}
    >
      <AppText tone="secondaryText">Setup name</AppText>
      <TextField
        ref={inputRef}
        selectTextOnFocus
        label="Setup name"
        placeholder="Friday quiz"
        value={text}
        hasError={wasSubmitted && error !== null}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {wasSubmitted && error && <InlineMessage message={error} />}
      {isAskingToReplace && (
        <InlineMessage
          severity="warning"
          message={`“${existingSetup.name}” already exists. Replace it?`}
        />
      )}
    </TopSheet>
  );
};

export default SetupNameSheet;
