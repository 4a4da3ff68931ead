import { MIN_TOUCH_SIZE } from "../../config/layout";
import { formatCount, formatList } from "../../domain/text";
import IconTile from "../common/IconTile";
import Touchable from "../common/Touchable";
import OptionRow from "../common/OptionRow";

const PREVIEW_NAME_COUNT = 30;

const getListTitle = (names, listSetup) => {
  const countText =
    names.length === 0 ? "No names yet" : formatCount(names.length, "name");
  if (!listSetup) {
    return countText;
  }
  const isEdited = listSetup.config.names.join("\n") !== names.join("\n");
  return `${listSetup.name}${isEdited ? " (edited)" : ""} · ${countText}`;
};

/** A summary of the current list that opens its editor. */
const NameListControl = ({ list, listSetup, onEdit }) => {
  const title = list.error
    ? "This list needs a fix"
    : getListTitle(list.names, listSetup);
  return (
    <Touchable aria-label={`Edit names: ${title}`} onPress={onEdit}>
      <OptionRow
        title={title}
        description={
          formatList(list.names.slice(0, PREVIEW_NAME_COUNT)) ||
          "Type or paste a list"
        }
        descriptionLineCount={1}
      >
        <IconTile icon="pencil-outline" size={MIN_TOUCH_SIZE} />
      </OptionRow>
    </Touchable>
  );
};

export default NameListControl;
