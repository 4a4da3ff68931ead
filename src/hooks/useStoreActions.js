import { useState } from "react";
import { useEntitlement } from "../context/EntitlementContext";
import { useServices } from "../context/ServicesContext";
import { useToast } from "./useToast";

const FAILURE_MESSAGES = {
  unreachable: "Couldn't reach the store. Check your connection and try again.",
  refused:
    "The store declined that request. Check your store account and try again.",
};

/** Buy and Restore. `activeAction` is "buy" or "restore" while the store is answering. */
export const useStoreActions = () => {
  const { billing } = useServices();
  const { saveOwnership } = useEntitlement();
  const { showInfo, showError } = useToast();
  const [activeAction, setActiveAction] = useState(null);
  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);

  const applyAnswer = async (answer) => {
    if (answer === "pending") {
      setIsAwaitingApproval(true);
    } else if (answer === "owned" && (await saveOwnership(true))) {
      showInfo("Fairfall Pro is unlocked. Thank you!");
    } else if (answer === "none" && (await saveOwnership(false))) {
      showError("No Pro purchase was found for this store account.");
    }
  };

  const runAction = async (action) => {
    if (activeAction) {
      return;
    }
    setActiveAction(action);
    try {
      await applyAnswer(await billing[action]());
    } catch (error) {
      showError(FAILURE_MESSAGES[error.reason]);
    }
    setActiveAction(null);
  };

  return {
    activeAction,
    isAwaitingApproval,
    buyPro: () => runAction("buy"),
    restorePurchase: () => runAction("restore"),
  };
};
