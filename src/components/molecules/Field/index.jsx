import { useController } from "react-hook-form";
import { Input } from "../../atoms/Input";
import { Labelled } from "../Labelled";

/** A labelled text box bound to the field `name` of a `useSchemaForm` form. Other props go to the box. */
export function Field({ form, name, label, hint, style, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={error?.message} style={style}>
      <Input
        ref={ref}
        label={label}
        invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
    </Labelled>
  );
}
