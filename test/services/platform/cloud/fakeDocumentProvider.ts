import { extname } from "node:path";

// Stands in for expo-file-system over an Android document provider whose URIs hold no file names.

export const DIRECTORY_URI = "content://provider/tree/1";
export const documents = new Map<string, { type: string; content: string }>();

export class File {
  constructor(readonly uri: string) {}

  get exists() {
    return documents.has(this.uri);
  }

  get extension() {
    return extname(this.uri);
  }

  get type() {
    return documents.get(this.uri)!.type;
  }

  async text() {
    return documents.get(this.uri)!.content;
  }

  write(content: string) {
    documents.get(this.uri)!.content = content;
  }

  delete() {
    if (!documents.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
  }
}

export class Directory {
  private static documentCount = 0;
  readonly exists = true;

  constructor(readonly uri: string) {}

  static async pickDirectoryAsync() {
    return new Directory(DIRECTORY_URI);
  }

  list() {
    const files = Array.from(documents.keys(), (uri) => new File(uri));
    return [new Directory(`${this.uri}/document/subdirectory/`), ...files];
  }

  createFile(_name: string, type: string) {
    const uri = `${this.uri}/document/${++Directory.documentCount}`;
    documents.set(uri, { type, content: "" });
    return new File(uri);
  }
}
