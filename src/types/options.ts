export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
