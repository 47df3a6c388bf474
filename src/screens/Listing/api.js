import { http } from "../../services/http";

export const fetchListed = async () => (await http.get("/listing")).data.listed;

export const publishListing = ({ images, ...details }) =>
  http.put("/listing", { ...details, images: images.map((dataUri) => dataUri.split(",")[1]) }, { timeout: 90_000 });

export const withdrawListing = () => http.delete("/listing");
