// node train.js OUTPUT STEPS CHECK_SAMPLES SAMPLES…: fits the layer, one hidden layer over three steps of features.
import { readFileSync, writeFileSync } from "node:fs";
import { seeded } from "../../random.js";
import { ALPHABET, KANJI, OTHER_KANJI } from "../alphabet.js";
import { encodeLayer, multiplier } from "./onnx.js";

const [CHANNELS, WINDOW, HIDDEN, BATCH] = [480, 3, 400, 512];
const INPUTS = CHANNELS * WINDOW;
const RECORD = CHANNELS + 1;
const [LEARNING_RATE, WEIGHT_DECAY, DROPOUT, SHARE_OF_GAPS_KEPT] = [0.002, 0.1, 0.1, 0.3];

const random = seeded(1);
const [times, timesTransposed, transposedTimes] = await Promise.all([
  multiplier(0, 0),
  multiplier(0, 1),
  multiplier(1, 0),
]);

function load(path) {
  const file = readFileSync(path);
  const records = new Int16Array(file.buffer, file.byteOffset, Math.floor(file.length / 2));
  const samples = [];
  for (let start = RECORD; start + 2 * RECORD <= records.length; start += RECORD) {
    const label = records[start];
    if (label >= OTHER_KANJI || (label >= 0 && random.chance(SHARE_OF_GAPS_KEPT)))
      samples.push({ records, start, label });
  }
  return samples;
}

/** A row of inputs for each sample, standardised. */
function gather(samples, { mean, spread }) {
  const bits = new Int32Array(samples.length * INPUTS);
  const data = new Float32Array(bits.buffer);
  samples.forEach(({ records, start }, row) => {
    for (let channel = 0; channel < CHANNELS; channel++) {
      for (let step = 0; step < WINDOW; step++) {
        const index = row * INPUTS + channel * WINDOW + step;
        bits[index] = records[start + (step - 1) * RECORD + 1 + channel] << 16;
        data[index] = (data[index] - mean[channel]) / spread[channel];
      }
    }
  });
  return { data, dims: [samples.length, INPUTS] };
}

function measure(samples) {
  const { data } = gather(samples, { mean: Array(CHANNELS).fill(0), spread: Array(CHANNELS).fill(1) });
  const average = (channel, of) =>
    samples.reduce((sum, _, row) => sum + of(data[row * INPUTS + channel * WINDOW + 1]), 0) / samples.length;
  const mean = Array.from({ length: CHANNELS }, (_, channel) => average(channel, (value) => value));
  return {
    mean,
    spread: mean.map((centre, channel) => Math.sqrt(average(channel, (value) => (value - centre) ** 2)) + 1e-3),
  };
}

function parameter(dims, scale) {
  const data = Float32Array.from({ length: dims[0] * dims[1] }, () => random.between(-scale, scale));
  return { data, dims, pace: new Float32Array(data.length), power: new Float32Array(data.length) };
}
const dense = (outputs, inputs) => ({
  weights: parameter([outputs, inputs], inputs ** -0.5),
  bias: parameter([1, outputs], 0),
});
const [hidden, output] = [dense(HIDDEN, INPUTS), dense(ALPHABET.length, HIDDEN)];

async function apply({ weights, bias }, input) {
  const { data, dims } = await timesTransposed(input, weights);
  for (let index = 0; index < data.length; index++) data[index] += bias.data[index % dims[1]];
  return { data, dims };
}

async function forward(input, dropout) {
  const active = await apply(hidden, input);
  for (let index = 0; index < active.data.length; index++) {
    active.data[index] = active.data[index] <= 0 || random.chance(dropout) ? 0 : active.data[index] / (1 - dropout);
  }
  const scores = await apply(output, active);
  const rows = Array.from({ length: input.dims[0] }, (_, row) =>
    scores.data.subarray(row * ALPHABET.length, (row + 1) * ALPHABET.length),
  );
  return { active, scores, rows };
}

/** AdamW. The warm-up of the rate stands in for its bias correction. */
function descend({ data, pace, power }, gradient, rate) {
  for (let index = 0; index < data.length; index++) {
    pace[index] = 0.9 * pace[index] + 0.1 * gradient[index] + 1e-20;
    power[index] = 0.99 * power[index] + 0.01 * gradient[index] * gradient[index] + 1e-20;
    data[index] -= rate * (pace[index] / (Math.sqrt(power[index]) + 1e-6) + WEIGHT_DECAY * data[index]);
  }
}

const ones = { data: new Float32Array(BATCH).fill(1), dims: [BATCH, 1] };

async function adjust({ weights, bias }, input, error, rate) {
  descend(weights, (await transposedTimes(error, input)).data, rate);
  descend(bias, (await transposedTimes(ones, error)).data, rate);
}

async function learn(batch, scale, rate) {
  const input = gather(batch, scale);
  const { active, scores, rows } = await forward(input, DROPOUT);
  rows.forEach((row, sample) => {
    let [top, sum] = [-Infinity, 0];
    for (let index = 0; index < row.length; index++) top = Math.max(top, row[index]);
    for (let index = 0; index < row.length; index++)
      sum += row[index] = row[index] < top - 16 ? 0 : Math.exp(row[index] - top);
    for (let index = 0; index < row.length; index++) row[index] /= sum;
    row[batch[sample].label] -= 1;
  });
  const { data, dims } = await times(scores, output.weights);
  for (let index = 0; index < data.length; index++) if (active.data[index] === 0) data[index] = 0;
  await adjust(output, active, scores, rate);
  await adjust(hidden, input, { data, dims }, rate);
}

async function accuracy(samples, scale) {
  const { rows } = await forward(gather(samples, scale), 0);
  const right = rows.filter((row, sample) => row.indexOf(Math.max(...row)) === samples[sample].label);
  return (right.length / samples.length).toFixed(3);
}

/** The standardising is folded into the first weights, so the layer takes raw features. */
function finished({ mean, spread }) {
  const channelOf = (index) => Math.floor((index % INPUTS) / WINDOW);
  const weights = hidden.weights.data.map((weight, index) => weight / spread[channelOf(index)]);
  const bias = hidden.bias.data.slice();
  weights.forEach((weight, index) => (bias[Math.floor(index / INPUTS)] -= weight * mean[channelOf(index)]));
  return encodeLayer(
    { weights, bias, dims: [HIDDEN, CHANNELS, 1, WINDOW] },
    { weights: output.weights.data, bias: output.bias.data, dims: [ALPHABET.length, HIDDEN, 1, 1] },
  );
}

const [path, stepsText, checkPath, ...paths] = process.argv.slice(2);
const steps = Number(stepsText);
const samples = paths.flatMap(load);
const firstKanji = ALPHABET.length - KANJI.length;
const checks = load(checkPath).filter(({ label }) => label > OTHER_KANJI);
const draw = (count) => Array.from({ length: count }, () => random.pick(samples));
const scale = measure(draw(5000));

for (let step = 1; step <= steps; step++) {
  await learn(draw(BATCH), scale, LEARNING_RATE * Math.min(step / 200, 1 - step / steps));
  if (step % 1000 !== 0 && step !== steps) continue;
  const kana = await accuracy(
    checks.filter(({ label }) => label < firstKanji),
    scale,
  );
  const kanji = await accuracy(
    checks.filter(({ label }) => label >= firstKanji),
    scale,
  );
  console.log(`step ${step}: right on ${kana} of kana and marks and ${kanji} of kanji in the check samples`);
}
writeFileSync(path, finished(scale));
