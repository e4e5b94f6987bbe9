const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Html {
  markup: string;
}

type Interpolation = Html | string | false | null;

function renderInterpolation(value: Interpolation | undefined): string {
  if (!value) return '';
  if (typeof value !== 'string') return value.markup;
  return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string. False and null render nothing. */
export function html(parts: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: parts.map((part, index) => part + renderInterpolation(values[index])).join('') };
}
