// The two ONNX graphs that training needs: a matrix product to compute with, and the finished layer.
import ort from "onnxruntime-node";
import { onnx } from "../../models/graph.js";

const { ModelProto, TensorProto, AttributeProto } = onnx;
const { FLOAT, INT8 } = TensorProto.DataType;
const { INT, INTS } = AttributeProto.AttributeType;

const value = (name) => ({ name, type: { tensorType: { elemType: FLOAT } } });
const attribute = ([name, given]) =>
  Array.isArray(given) ? { name, type: INTS, ints: given } : { name, type: INT, i: given };
const node = (opType, input, output, attributes = {}) => ({
  opType,
  input,
  output: [output],
  attribute: Object.entries(attributes).map(attribute),
});
const stored = (name, dims, data) => ({
  name,
  dims,
  dataType: data instanceof Int8Array ? INT8 : FLOAT,
  rawData: new Uint8Array(data.buffer),
});
const encode = (inputs, output, nodes, initializer = []) =>
  ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 13 }],
    graph: { name: output, input: inputs.map(value), output: [value(output)], node: nodes, initializer },
  }).finish();

/** `multiply(a, b)` for matrices `{data, dims}`, with either one transposed first. */
export async function multiplier(transA, transB) {
  const model = encode(["a", "b"], "y", [node("Gemm", ["a", "b"], "y", { transA, transB })]);
  const session = await ort.InferenceSession.create(model, { intraOpNumThreads: 1 });
  const tensor = ({ data, dims }) => new ort.Tensor("float32", data, dims);
  return async (a, b) => (await session.run({ a: tensor(a), b: tensor(b) })).y;
}

/** A convolution whose weights are stored as bytes, with one scale for each output. */
function convolution(name, input, { weights, bias, dims }, attributes) {
  const size = weights.length / bias.length;
  const largest = (output) => Math.max(...weights.subarray(output * size, (output + 1) * size).map(Math.abs));
  const scales = bias.map((_, output) => largest(output) / 127);
  const bytes = Int8Array.from(weights, (weight, index) => Math.round(weight / scales[Math.floor(index / size)]));
  return {
    stores: [
      stored(`${name}.bytes`, dims, bytes),
      stored(`${name}.scales`, [dims[0], 1, 1, 1], scales),
      stored(`${name}.bias`, [dims[0]], bias),
    ],
    nodes: [
      node("Cast", [`${name}.bytes`], `${name}.floats`, { to: FLOAT }),
      node("Mul", [`${name}.floats`, `${name}.scales`], `${name}.weights`),
      node("Conv", [input, `${name}.weights`, `${name}.bias`], name, attributes),
    ],
  };
}

/** Takes `features` [1, channels, 1, steps] and gives `chances` [1, 1, steps, alphabet]. */
export function encodeLayer(hidden, output) {
  const first = convolution("hidden", "features", hidden, { pads: [0, 1, 0, 1] });
  const second = convolution("scores", "active", output);
  const nodes = [
    ...first.nodes,
    node("Relu", ["hidden"], "active"),
    ...second.nodes,
    node("Transpose", ["scores"], "steps", { perm: [0, 2, 3, 1] }),
    node("Softmax", ["steps"], "chances"),
  ];
  return encode(["features"], "chances", nodes, [...first.stores, ...second.stores]);
}
