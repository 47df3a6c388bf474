// Build time: looks into an ONNX graph, and edits it in place.
// The runtime ships the format's classes, though its export map does not list them.
import schema from "../../node_modules/onnxruntime-web/lib/onnxjs/ort-schema/protobuf/onnx.js";

export const { onnx } = schema;

export const floatsOf = ({ rawData }) => new Float32Array(Uint8Array.from(rawData).buffer);
export const update = (tensor, change) => (tensor.rawData = new Uint8Array(floatsOf(tensor).map(change).buffer));

export function inspect(graph) {
  const constants = new Map(
    graph.node.filter(({ opType }) => opType === "Constant").map((node) => [node.output[0], node.attribute[0].t]),
  );
  const constantOf = (node) => constants.get(node.input.find((name) => constants.has(name)));
  const isScalar = (tensor) => tensor?.dims.every((size) => Number(size) === 1);

  return {
    constantOf,
    weights: (conv) => constants.get(conv.input[1]),
    bias: (conv) => constants.get(conv.input[2]),
    scalar: (node) => (isScalar(constantOf(node)) ? floatsOf(constantOf(node))[0] : undefined),
    remove: (...nodes) => (graph.node = graph.node.filter((node) => !nodes.includes(node))),
    replace: (old, ...nodes) => (graph.node = graph.node.flatMap((node) => (node === old ? nodes : node))),

    /** Every run of nodes of these types in which each feeds only the next. */
    chains: (...types) =>
      graph.node.flatMap((first) => {
        const chain = first.opType === types[0] ? [first] : [];
        while (chain.length > 0 && chain.length < types.length) {
          const readers = graph.node.filter(({ input }) => input.includes(chain.at(-1).output[0]));
          if (readers.length !== 1 || readers[0].opType !== types[chain.length]) return [];
          chain.push(readers[0]);
        }
        return chain.length > 0 ? [chain] : [];
      }),
  };
}
