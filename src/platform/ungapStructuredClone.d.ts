declare module '@ungap/structured-clone' {
  export default function structuredClone<Value>(value: Value): Value;
}
