import { QueryView } from "../../components/molecules/QueryView";
import { loadItems } from "../../data/items";
import { useBooth } from "../../state/booth";
import { useDbQuery } from "../../state/queries";
import { toShelf } from "./matching";
import { Review } from "./Review";
import { Start } from "./Start";
import { useScan } from "./useScan";

export function ScanScreen() {
  const scan = useScan();
  // Always the seller's own items, also if they start helping at another booth with this screen still open.
  const circleId = useBooth((state) => state.ownCircle.id);
  const shelf = useDbQuery(["shelf", circleId], async (tx) => toShelf((await loadItems(tx, circleId)).values()));

  if (!scan.menu) return <Start scan={scan} />;
  return (
    <QueryView query={shelf}>
      {(items) => <Review picture={scan.picture} menu={scan.menu} shelf={items} onRestart={scan.reset} />}
    </QueryView>
  );
}
