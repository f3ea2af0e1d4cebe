import type { Option } from '../../types/options';

/** Returns one option for each key of `labels`, in their order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}
