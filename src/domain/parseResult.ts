export type ParseResult<Value, ErrorCode extends string> =
  { value: Value; error?: undefined } | { value?: undefined; error: ErrorCode };
