// Build time: rewrites the published PP-OCRv4 graphs to compute the same values in less time as wasm.
import { floatsOf, inspect, onnx, update } from "./graph.js";

const { ModelProto, AttributeProto, TensorProto } = onnx;
const { FLOAT } = AttributeProto.AttributeType;

// Each convolution is followed by eight passes over its output: scale, shift, a spelled-out hard swish, scale, shift.
// Three steps fold most of them away.

function foldAfterConvolutions({ chains, scalar, weights, bias, remove }) {
  for (const [conv, mul, add] of chains("Conv", "Mul", "Add")) {
    const [scale, shift] = [scalar(mul), scalar(add)];
    if (scale === undefined || shift === undefined) continue;
    update(weights(conv), (value) => value * scale);
    update(bias(conv), (value) => value * scale + shift);
    conv.output = add.output;
    remove(mul, add);
  }
}

function fuseHardSwishes({ chains, remove, replace }) {
  const attribute = Object.entries({ alpha: 1 / 6, beta: 0.5 }).map(([name, f]) => ({ name, f, type: FLOAT }));
  for (const [add, clip, mul, div] of chains("Add", "Clip", "Mul", "Div")) {
    replace(clip, { opType: "HardSigmoid", input: [add.input[0]], output: clip.output, attribute });
    mul.output = div.output;
    remove(add, div);
  }
}

function foldBeforeConvolutions({ chains, scalar, constantOf, weights, bias, remove }) {
  for (const [mul, add, conv] of chains("Mul", "Add", "Conv")) {
    const [scale, shift] = [scalar(mul), scalar(add)];
    if (scale === undefined || shift === undefined || !bias(conv)) continue;
    const kernel = floatsOf(weights(conv));
    const [outputs, inputs] = weights(conv).dims.map(Number);
    if (kernel.length === outputs * inputs) {
      const sum = (output) => kernel.subarray(output * inputs, (output + 1) * inputs).reduce((a, b) => a + b);
      update(bias(conv), (value, output) => value + shift * sum(output));
      conv.input[0] = mul.input[1];
      remove(add);
    } else {
      // A wider kernel sees zero padding, which must not be shifted, so the shift stays a pass of its own.
      update(constantOf(add), () => shift / scale);
      add.input[0] = mul.input[1];
    }
    update(weights(conv), (value) => value * scale);
    remove(mul);
  }
}

/** The faster model, which also gives the inner values named in `extraOutputs`. */
export function streamline(bytes, extraOutputs = []) {
  const model = ModelProto.decode(bytes);
  const graph = inspect(model.graph);
  foldAfterConvolutions(graph);
  fuseHardSwishes(graph);
  foldBeforeConvolutions(graph);
  const used = new Set(model.graph.node.flatMap(({ input }) => input));
  graph.remove(...model.graph.node.filter(({ opType, output }) => opType === "Constant" && !used.has(output[0])));
  const type = { tensorType: { elemType: TensorProto.DataType.FLOAT } };
  model.graph.output.push(...extraOutputs.map((name) => ({ name, type })));
  return ModelProto.encode(model).finish();
}
