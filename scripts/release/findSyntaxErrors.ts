import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

// The Swift grammar misreads these lines inside a declaration. Without them it parses every branch.
const CONDITIONAL_DIRECTIVE = /^[ \t]*#(if|elseif|else|endif)\b.*$/gm;

function describeErrors(node: SgNode): string[] {
  const { line, column } = node.range().start;
  const position = `${line + 1}:${column + 1}`;
  if (node.kind() === "ERROR") return [`${position} cannot parse: ${node.text().split("\n")[0]}`];
  // The parser recovers from a missing token by inserting an empty leaf.
  if (node.isLeaf() && node.text() === "") return [`${position} missing: ${node.kind()}`];
  return node.children().flatMap(describeErrors);
}

/** Returns "line:column description" for each syntax error in `source`. Types are not checked. */
export function findSyntaxErrors(language: "swift" | "kotlin", source: string): string[] {
  return describeErrors(parse(language, source.replace(CONDITIONAL_DIRECTIVE, "")).root());
}
