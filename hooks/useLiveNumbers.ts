import { useState } from 'react';
import {
  createOptionalNumberSchema,
  type NumberRule,
} from '@/lib/forms/schemas';
import { i18n } from '@/lib/i18n';
import { useFormatter } from './useFormatter';

/**
 * Number fields whose result updates while typing. A field that the keeper has not edited keeps
 * its exact `defaults` value. `values` is metric, and null for an empty or invalid field.
 */
export function useLiveNumbers<Name extends string>(
  rules: Record<Name, NumberRule>,
  defaults: Partial<Record<NoInfer<Name>, number | null>> = {}
) {
  const formatter = useFormatter();
  const [texts, setTexts] = useState<Partial<Record<Name, string>>>({});
  const [focusedName, setFocusedName] = useState<Name>();
  const [areRequired, setAreRequired] = useState(false);

  function parseField(name: Name): { value: number | null; error?: string } {
    const text = texts[name];
    if (text === undefined) return { value: defaults[name] ?? null };
    const { data, error } = createOptionalNumberSchema(
      formatter,
      rules[name]
    ).safeParse(text);
    // "12" on the way to "12000" is not a mistake yet.
    const isUnfinished =
      name === focusedName &&
      (formatter.parseQuantity(rules[name].quantity, text) ?? Infinity) <
        rules[name].range.min;
    return {
      value: data ?? null,
      error: isUnfinished ? undefined : error?.issues[0]?.message,
    };
  }

  function getFieldProps(name: Name) {
    const { value, error } = parseField(name);
    const { quantity, range } = rules[name];
    return {
      quantity,
      isSigned: range.min < 0,
      value: texts[name] ?? formatter.formatInput(quantity, value),
      error:
        error ??
        (areRequired && value === null
          ? i18n.t('validation.required')
          : undefined),
      onChangeText: (text: string) =>
        setTexts((previous) => ({ ...previous, [name]: text })),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName(undefined),
    };
  }

  /** Shows an error beside every field that has no valid value. */
  function showErrors() {
    setFocusedName(undefined);
    setAreRequired(true);
  }

  const names = Object.keys(rules) as Name[];
  const values = Object.fromEntries(
    names.map((name) => [name, parseField(name).value])
  ) as Record<Name, number | null>;
  const isComplete = names.every((name) => values[name] !== null);
  const isEdited = (name: Name) => texts[name] !== undefined;
  return {
    values,
    /** Null until every field has a value. */
    completeValues: isComplete ? (values as Record<Name, number>) : null,
    hasEdits: names.some(isEdited),
    isEdited,
    getFieldProps,
    showErrors,
    resetFields: () => setTexts({}),
  };
}
