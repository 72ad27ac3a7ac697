const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

/** Replaces each `{{name}}` in an SVG source with the variant's value. */
export function applyVariant(svgTemplate: string, values: Record<string, string>): string {
  return svgTemplate.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) {
      throw new Error(`values must define ${placeholder}, received ${JSON.stringify(values)}`);
    }
    return value;
  });
}
