import { escape as escapeHtml } from "es-toolkit";

/** Markup that is safe to embed. The class is not exported, so only `html` can create one. */
class Html {
  readonly #markup: string;

  constructor(markup: string) {
    this.#markup = markup;
  }

  toString(): string {
    return this.#markup;
  }
}

export type { Html };

type HtmlValue = Html | string | number | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.toString();
  }
  if (Array.isArray(value)) {
    // `join` would copy the whole markup again at each level of nesting.
    return value.reduce((markup, item) => markup + serializeValue(item), "");
  }
  return escapeHtml(String(value ?? ""));
}

/** Escapes every interpolated value that is not itself a result of `html`. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.reduce((markup, literal, index) => markup + serializeValue(values[index - 1]) + literal)
  );
}
