import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { unsentSaleIds } from "../../data/outbox";
import { totalsBy } from "../../data/reports";
import { db } from "../../services/database";
import { useBooth } from "../../state/booth";
import { useDbQuery } from "../../state/queries";
import { listedCircles, PAGE_SIZE, salesPage } from "./queries";

/** The circle whose sales show: the one that the Register sells for, until the user picks another. */
export function useShownCircle() {
  const active = useBooth((state) => state.circle);
  const [choice, setChoice] = useState(null);
  const circles = useDbQuery(["salesCircles", active.id], (tx) => listedCircles(tx, active.id)).data ?? [];
  const chosen = choice?.activeId === active.id && circles.find(({ id }) => id === choice.id);
  return { circles, circle: chosen || active, choose: (id) => setChoice({ id, activeId: active.id }) };
}

/** What stands around the list: totals by `day` and by `month`, and the ids of `unsent` sales. */
export const useOverview = (circleId) =>
  useDbQuery(["salesOverview", circleId], async (tx) => ({
    day: await totalsBy(tx, circleId, "day"),
    month: await totalsBy(tx, circleId, "month"),
    unsent: await unsentSaleIds(tx),
  }));

const flatten = ({ pages }) => pages.flat();

/** A circle's sales, read a page at a time as the list scrolls. */
export const useSalesList = (circleId) =>
  useInfiniteQuery({
    queryKey: ["db", "sales", circleId],
    queryFn: ({ pageParam }) => db.read((tx) => salesPage(tx, circleId, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    select: flatten,
    subscribed: useIsFocused(),
  });
