// Dates for display, in the app's language and always in Japan time.
import moment from "moment";
import "moment/locale/fr";
import "moment/locale/ja";
import "moment/locale/ko";
import "moment/locale/zh-cn";
import { JAPAN_OFFSET_MINUTES } from "../../core/dates";
import { i18n } from "./i18n";

const localised = (value) => value.locale(i18n.language === "zh" ? "zh-cn" : i18n.language);

/** Formats a `YYYY-MM-DD` or `YYYY-MM` date. `pattern` is one of moment's. */
export const formatDate = (date, pattern = "ll") => localised(moment.utc(date)).format(pattern);

export const formatInstant = (instant, pattern = "lll") =>
  localised(moment(instant).utcOffset(JAPAN_OFFSET_MINUTES)).format(pattern);
