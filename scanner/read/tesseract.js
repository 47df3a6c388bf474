// Tesseract's core is called directly: the tesseract.js wrapper would fetch it and its languages from a CDN.
import createCore from "tesseract.js-core/tesseract-core-simd-lstm.js";

const LSTM_ONLY = 1;

const startCore = (binary) =>
  new Promise((resolve, reject) => {
    const instantiateWasm = (imports, done) =>
      WebAssembly.instantiate(binary, imports).then(({ instance }) => done(instance), reject);
    createCore({ instantiateWasm, print() {}, printErr() {} }).then(resolve, reject);
  });

/** `asset(name)` gives the bytes of "tesseract-core" and of each language. */
export function createTesseract(asset) {
  const readers = new Map();
  let starting;

  async function open(language) {
    const core = await (starting ??= asset("tesseract-core").then(startCore));
    core.FS.writeFile(`${language}.traineddata`, await asset(language));
    const api = new core.TessBaseAPI();
    if (api.Init(null, language, LSTM_ONLY) !== 0) throw new Error(`Tesseract could not load ${language}`);
    core.FS.unlink(`${language}.traineddata`);
    api.SetVariable("tessedit_do_invert", "0");
    return { core, api };
  }

  function reader(language) {
    if (!readers.has(language)) readers.set(language, open(language));
    return readers.get(language);
  }

  return {
    load: async (language) => void (await reader(language)),

    /** Reads one line of grey pixels, dark on white, into letters with a confidence from 0 to 1. */
    async read({ width, height, data, mode }, language) {
      const { core, api } = await reader(language);
      const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
      const file = new Uint8Array(header.length + data.length);
      file.set(header);
      file.set(data, header.length);
      core.FS.writeFile("/input", file);
      api.SetPageSegMode(mode);
      api.SetImageFile(1, 0);
      api.Recognize(null);
      const lines = JSON.parse(api.GetJSONText()).blocks.flatMap((block) => block.paragraphs.flatMap((p) => p.lines));
      return lines
        .flatMap((line) => line.words)
        .flatMap((word) =>
          word.symbols.map(({ text, confidence }, index) => ({
            text,
            confidence: Math.min(confidence, (confidence + word.confidence) / 2) / 100,
            startsWord: index === 0,
          })),
        );
    },
  };
}
