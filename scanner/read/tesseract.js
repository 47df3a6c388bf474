// Tesseract's core is called directly: the tesseract.js wrapper would fetch it and its languages from a CDN.
import createCore from "tesseract.js-core/tesseract-core-simd-lstm.js";

const LSTM_ONLY = 1;
const ONE_LINE = 7;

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
    api.SetPageSegMode(ONE_LINE);
    api.SetVariable("tessedit_do_invert", "0");
    api.SetVariable("preserve_interword_spaces", "1");
    return { core, api };
  }

  function reader(language) {
    if (!readers.has(language)) readers.set(language, open(language));
    return readers.get(language);
  }

  return {
    /** Reads one line of grey pixels, dark on white, into letters with a confidence from 0 to 1. */
    async read({ width, height, data }, language) {
      const { core, api } = await reader(language);
      const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
      const file = new Uint8Array(header.length + data.length);
      file.set(header);
      file.set(data, header.length);
      core.FS.writeFile("/input", file);
      api.SetImageFile(1, 0);
      api.Recognize(null);
      const letters = [...api.GetUTF8Text().trim().replace(/\s+/g, " ")];
      const confidence = api.MeanTextConf() / 100;
      return letters.map((text, index) => ({ text, confidence, at: (index + 0.5) / letters.length }));
    },
  };
}
