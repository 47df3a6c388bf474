/** The manipulator resamples in JavaScript on the page's thread, which a large photo freezes. The browser's decoder does not. */
export async function shrinkPicture(picked, side, quality) {
  URL.revokeObjectURL(picked.uri);
  const scale = Math.min(1, side / Math.max(picked.width, picked.height));
  const [width, height] = [picked.width, picked.height].map((length) => Math.ceil(length * scale));
  const bitmap = await createImageBitmap(picked.file, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: "high",
  });
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const data = canvas.toDataURL("image/jpeg", quality);
  return { source: data, width, height, data };
}
