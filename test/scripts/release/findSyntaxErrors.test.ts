import { findSyntaxErrors } from "@/scripts/release/findSyntaxErrors";

describe("findSyntaxErrors", () => {
  it("accepts Swift with conditional compilation inside a class", () => {
    const source = "class Model {\n#if canImport(Vision)\n  func read() {}\n#endif\n}\n";
    expect(findSyntaxErrors("swift", source)).toEqual([]);
  });

  it("reports the line of an error inside a conditional branch", () => {
    const source = "#if DEBUG\nlet first = 1\n#else\nlet second = = 2\n#endif\n";
    expect(findSyntaxErrors("swift", source)).toEqual([expect.stringMatching(/^4:/)]);
  });

  it("reports a missing closing brace in Swift", () => {
    expect(findSyntaxErrors("swift", "class Model {\n  func read() {}\n")).toHaveLength(1);
  });

  it("accepts valid Kotlin", () => {
    expect(findSyntaxErrors("kotlin", "class Reader {\n  fun read() = listOf(1)\n}\n")).toEqual([]);
  });

  it("reports a missing closing parenthesis in Kotlin", () => {
    expect(findSyntaxErrors("kotlin", "fun read() {\n  listOf(1\n}\n")).toHaveLength(1);
  });
});
