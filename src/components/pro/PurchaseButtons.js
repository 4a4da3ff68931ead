import { useCallback } from "react";
import { useServices } from "../../context/ServicesContext";
import { useAsyncValue } from "../../hooks/useAsyncValue";
import { useStoreActions } from "../../hooks/useStoreActions";
import AppButton from "../common/AppButton";
import InlineMessage from "../common/InlineMessage";
import ScreenFooter from "../common/ScreenFooter";

const PurchaseButtons = () => {
  const { billing } = useServices();
  const price = useAsyncValue(
    useCallback(() => billing.getProduct(), [billing]),
  );
  const { activeAction, isAwaitingApproval, buyPro, restorePurchase } =
    useStoreActions();

  const getMainButtonProps = () => {
    if (price.status === "loading") {
      return { label: "Getting the price…", variant: "tonal", isBusy: true };
    }
    if (price.status === "failed") {
      return { label: "Retry", icon: "refresh", onPress: price.retryLoad };
    }
    if (activeAction === "buy") {
      return { label: "Waiting for the store…", isBusy: true };
    }
    return {
      label: `Buy for ${price.value}`,
      disabled: isAwaitingApproval,
      onPress: buyPro,
    };
  };

  return (
    <ScreenFooter>
      {price.status === "failed" && (
        <InlineMessage
          severity="warning"
          message="The store isn't available right now. Check your connection."
        />
      )}
      {isAwaitingApproval && (
        <InlineMessage
          severity="info"
          message="Your purchase is waiting for approval. Pro unlocks as soon as it goes through."
        />
      )}
      <AppButton {...getMainButtonProps()} />
      <AppButton
        variant="text"
        label="Restore purchase"
        isBusy={activeAction === "restore"}
        onPress={restorePurchase}
      />
    </ScreenFooter>
  );
};

export default PurchaseButtons;
