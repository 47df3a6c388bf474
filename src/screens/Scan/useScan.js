import { useState } from "react";
import { AppError } from "../../../core/errors";
import { MENU_LANGUAGES } from "../../../core/menuProtocol";
import { useAction } from "../../components/hooks/useAction";
import { pickMenu } from "./pickMenu";
import { useCloud } from "./useCloud";

/**
 * The way from a picture to a menu to review. At most one of these is set: `reading` (the method at work), `failure`
 * (`{error, method, lines}`, with no method if the picture is at fault) and `menu` (`{rows, lines, paid}`).
 */
export function useScan() {
  const cloud = useCloud();
  const [picture, setPicture] = useState(null);
  const [lang, setLang] = useState(MENU_LANGUAGES[0]);
  const [chosen, setChosen] = useState("device");
  const [stage, setStage] = useState({});
  const reset = () => setStage({});

  const [pick, picking] = useAction(async (from) => {
    try {
      const picked = await pickMenu(from);
      if (!picked) return;
      setPicture(picked);
      reset();
    } catch (error) {
      setStage({ failure: { error } });
    }
  });

  const [readInCloud] = useAction(async () => {
    try {
      if (!(await cloud.agree())) return;
      setStage({ reading: "cloud" });
      setStage({ menu: { rows: await cloud.read(picture), lines: [], paid: true } });
    } catch (error) {
      setStage({ failure: { error, method: "cloud" } });
    }
  });

  const failOnDevice = (error, lines) => setStage({ failure: { error, method: "device", lines } });

  return {
    ...stage,
    picture,
    pick,
    picking,
    credits: cloud.credits,
    model: cloud.model,
    method: cloud.credits > 0 ? chosen : "device",
    lang,
    reset,
    setLang,
    choose(method) {
      setChosen(method);
      reset();
    },
    read(method) {
      setChosen(method);
      return method === "cloud" ? readInCloud() : setStage({ reading: "device" });
    },
    // A cancelled upload may already have been paid for, so it ends as a failure, with its free retry.
    cancel: stage.reading === "cloud" ? cloud.cancel : reset,
    failOnDevice,
    finishOnDevice: (menu) =>
      menu.rows.length > 0 ? setStage({ menu }) : failOnDevice(new AppError("noItemsFound"), menu.lines),
    reviewLines: () => setStage({ menu: { rows: [], lines: stage.failure.lines } }),
  };
}
