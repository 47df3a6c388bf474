import { useIsFocused } from "@react-navigation/native";
import { QueryClient, useQuery } from "@tanstack/react-query";
import { getImage } from "../data/images";
import { db } from "../services/database";
import { FROM_REGISTER } from "./booth";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: "always" },
  },
});

/**
 * Reads `task(tx)` under a `key` array, as a react-query result. It is read again after any write while its screen
 * shows, and whenever the screen comes back. A hidden screen reads nothing, so it never slows the Register.
 */
export const useDbQuery = (key, task, options) =>
  useQuery({ queryKey: ["db", ...key], queryFn: () => db.read(task), subscribed: useIsFocused(), ...options });

/** A stored picture's data URI, once read. A picture never changes under its id. */
export const useImage = (id) =>
  useQuery({
    queryKey: ["image", id],
    queryFn: () => db.read((tx) => getImage(tx, id)),
    enabled: Boolean(id),
    staleTime: Infinity,
  }).data;

export const watchQueries = () =>
  db.subscribe(({ origin }) => {
    if (origin !== FROM_REGISTER) queryClient.invalidateQueries({ queryKey: ["db"] });
  });
