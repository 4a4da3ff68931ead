import { useServices } from "../context/ServicesContext";
import { getNamePool } from "../domain/names";
import { useToast } from "./useToast";

/**
 * Returns `prunePool(poolKey, names)`, which forgets the drawn names that are not
 * in `names`. A name that is added again later then joins the pool as a new entry.
 */
export const usePoolPruning = () => {
  const { database, state } = useServices().storage;
  const { attemptWrite } = useToast();

  return (poolKey, names) =>
    attemptWrite(() =>
      database.runTransaction(async (transaction) => {
        const pool = state.getValue(poolKey);
        if (pool) {
          await state.writeValue(transaction, poolKey, {
            drawn: getNamePool(names, pool.drawn).drawn,
          });
        }
      }),
    );
};
