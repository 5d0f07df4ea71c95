const NO_BREAK_SPACE = '\u00a0';

/** Joins short `facts` with middle dots, so that a line breaks only after a dot. */
export function joinFacts(facts: readonly string[]): string {
  return facts.map((fact) => fact.replace(/ /g, NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
