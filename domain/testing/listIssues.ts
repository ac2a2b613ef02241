/** Returns the issues of `schema` for `input`, each as `field: code`. */
export function listIssues(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}
