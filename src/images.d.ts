declare module '*.png' {
  /** Metro's asset id. */
  const source: number;
  export default source;
}

declare module '*.ttf' {
  /** Metro's asset id. */
  const source: number;
  export default source;
}
