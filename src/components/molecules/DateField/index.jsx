import { useController } from "react-hook-form";
import { DateInput } from "../DateInput";
import { Labelled } from "../Labelled";

/** A labelled `DateInput` bound to the field `name` of a `useSchemaForm` form. */
export function DateField({ form, name, label, hint, style, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <DateInput {...props} label={label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
