import { set, useForm } from "react-hook-form";
import { formatCount } from "../../../core/numbers";
import { i18n } from "../../services/i18n";

/** A zod issue as text. Its message is a code under `errors.`, whose text may name the limit. */
export const describeIssue = ({ message, minimum, maximum, params }) =>
  i18n.t([`errors.${message}`, "errors.badValue"], { min: minimum, max: maximum && formatCount(maximum), ...params });

function resolve(schema, typed) {
  const { success, data, error } = schema.safeParse(typed);
  const errors = {};
  for (const issue of error?.issues.reverse() ?? [])
    set(errors, issue.path.join("."), { type: issue.code, message: describeIssue(issue) });
  return { values: success ? data : {}, errors };
}

/** A react-hook-form form checked by a zod schema, with its errors in the user's language. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ defaultValues, resolver: (typed) => resolve(schema, typed) });
