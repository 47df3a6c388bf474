import { createClient } from "./server.js";

export const SISTER_APP_KEY = "test-sister-key-".repeat(2);

/** What the sister app's backend does. */
export function sisterApp(url, key = SISTER_APP_KEY) {
  const client = createClient(url, key);
  const path = (listingId, eventDate, buyerId) => `/sister/circles/${listingId}/registrations/${eventDate}/${buyerId}`;
  return {
    get: client.get,
    search: async (query) => (await client.get(`/sister/circles?${new URLSearchParams(query)}`)).body,
    register: (...interest) => client.put(path(...interest)),
    unregister: (...interest) => client.delete(path(...interest)),
    async image(imagePath) {
      const response = await fetch(url + imagePath, { headers: { authorization: `Bearer ${key}` } });
      return Buffer.from(await response.arrayBuffer());
    },
  };
}
