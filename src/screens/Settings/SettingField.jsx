import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { Input } from "../../components/atoms/Input";
import { describeIssue } from "../../components/hooks/useSchemaForm";
import { Labelled } from "../../components/molecules/Labelled";

/**
 * A text setting, saved when the seller is done with the box or leaves the screen, if it passes `rule`.
 * Saving on each key would store the "1" of a mistyped "1o" as the tax rate.
 */
export function SettingField({ label, hint, rule, stored, onSave, ...props }) {
  const [typed, setTyped] = useState(stored);
  const [finished, setFinished] = useState(true);
  const { success, data, error } = rule.safeParse(typed);

  function finish() {
    if (success && !finished) onSave(data);
    setFinished(true);
  }

  const latestFinish = useRef(finish);
  useEffect(() => {
    latestFinish.current = finish;
  });
  useFocusEffect(useCallback(() => () => latestFinish.current(), []));

  function change(text) {
    setTyped(text);
    setFinished(false);
  }

  const problem = finished && error ? describeIssue(error.issues[0]) : undefined;
  return (
    <Labelled label={label} hint={hint} error={problem}>
      <Input
        {...props}
        label={label}
        invalid={Boolean(problem)}
        value={typed}
        onChangeText={change}
        onBlur={finish}
        onSubmitEditing={finish}
      />
    </Labelled>
  );
}
