import CoinResultView from "../components/coin/CoinResultView";
import { FLIP_MS } from "../components/coin/FlippingCoin";
import ButtonPair from "../components/common/ButtonPair";
import ScreenFooter from "../components/common/ScreenFooter";
import ScrollBody from "../components/common/ScrollBody";
import StatTiles from "../components/common/StatTiles";
import TabScreen from "../components/common/TabScreen";
import { STATE_KEYS } from "../config/stateKeys";
import { formatStreak, INITIAL_COIN_STATE } from "../domain/coin";
import { formatInteger } from "../domain/text";
import { useScreenSize } from "../hooks/useScreenSize";
import { useToolResult } from "../hooks/useToolResult";

const CoinScreen = () => {
  const { contentWidth } = useScreenSize();
  const { result, isAnimating, toolState, runTool, resetToolState } =
    useToolResult("coin", {
      animationMs: FLIP_MS,
      stateKey: STATE_KEYS.coin,
    });
  const coinState = toolState ?? INITIAL_COIN_STATE;

  const handleFlip = () => runTool({});

  return (
    <TabScreen title="Coin">
      <ScrollBody>
        <CoinResultView
          result={result}
          width={contentWidth}
          isAnimating={isAnimating}
          onFlip={handleFlip}
        />
        <StatTiles
          stats={[
            { label: "Heads", value: formatInteger(coinState.tallyH) },
            { label: "Tails", value: formatInteger(coinState.tallyT) },
            {
              label: "Streak",
              value: toolState ? formatStreak(coinState) : "None",
              flex: 1.8,
            },
          ]}
        />
      </ScrollBody>
      <ScreenFooter>
        <ButtonPair
          secondary={{
            label: "Reset",
            disabled: !toolState,
            onPress: () => resetToolState("Tally and streak cleared"),
          }}
          primary={{ label: "Flip", onPress: handleFlip }}
        />
      </ScreenFooter>
    </TabScreen>
  );
};

export default CoinScreen;
