/** HTML that is safe to place in a page. */
export interface Markup {
  source: string;
}

type Content = string | number | Markup | Markup[];

function toSource(content: Content): string {
  if (Array.isArray(content)) {
    return content.map(toSource).join('');
  }
  if (typeof content === 'object') {
    return content.source;
  }
  return String(content).replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes every text put into it, so no template can forget to. */
export function markup(
  parts: TemplateStringsArray,
  ...contents: Content[]
): Markup {
  const rest = contents.map(
    (content, index) => toSource(content) + parts[index + 1],
  );
  return { source: parts[0] + rest.join('') };
}
