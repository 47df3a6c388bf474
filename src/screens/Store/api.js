import { http } from "../../services/http";

export const fetchRegistrantCount = async (eventDate) =>
  (await http.get("/registrants", { params: { eventDate } })).data.count;
