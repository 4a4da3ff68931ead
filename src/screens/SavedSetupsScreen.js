import { useState } from "react";
import EmptyState from "../components/common/EmptyState";
import InlineMessage from "../components/common/InlineMessage";
import ScrollBody from "../components/common/ScrollBody";
import StackScreen from "../components/common/StackScreen";
import SetupNameSheet from "../components/setups/SetupNameSheet";
import SetupRow from "../components/setups/SetupRow";
import { useEntitlement } from "../context/EntitlementContext";
import { useSetups } from "../hooks/useSetups";

const SavedSetupsScreen = ({ navigation, route }) => {
  const { tabName } = route.params;
  const isLocked = !useEntitlement().limits.allowsSetups;
  const { setups, saveSetup, deleteSetup } = useSetups(tabName);
  const [renamedSetup, setRenamedSetup] = useState(null);

  const handleOpenPro = () => navigation.navigate("Pro");

  const handleLoad = (setup) =>
    navigation.popTo("Tools", {
      screen: tabName,
      params: { loadedSetup: setup },
    });

  const handleRename = async (name) => {
    if (await saveSetup({ ...renamedSetup, name })) {
      setRenamedSetup(null);
    }
  };

  return (
    <StackScreen title="Saved setups">
      {setups.length === 0 ? (
        <EmptyState
          icon="bookmark-multiple-outline"
          title="Nothing saved yet"
          description={`Set up the ${tabName} tab the way you like it and tap Save. It then loads from here with one tap.`}
        />
      ) : (
        <ScrollBody>
          {isLocked && (
            <InlineMessage
              severity="info"
              message="Your setups are kept. Pro unlocks them again."
              action={{ label: "See Pro", onPress: handleOpenPro }}
            />
          )}
          {setups.map((setup) => (
            <SetupRow
              key={setup.id}
              setup={setup}
              isLocked={isLocked}
              onPress={isLocked ? handleOpenPro : () => handleLoad(setup)}
              onRename={() => setRenamedSetup(setup)}
              onDelete={() => deleteSetup(setup)}
            />
          ))}
        </ScrollBody>
      )}
      {renamedSetup && !isLocked && (
        <SetupNameSheet
          title="Rename setup"
          submitLabel="Rename"
          initialName={renamedSetup.name}
          otherSetups={setups.filter(({ id }) => id !== renamedSetup.id)}
          onSubmit={handleRename}
          onClose={() => setRenamedSetup(null)}
        />
      )}
    </StackScreen>
  );
};

export default SavedSetupsScreen;
