// saxen ships no types.
declare module 'saxen' {
  type GetContext = () => { data: string };

  interface ParserEvents {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(name: string): void;
    text(encodedText: string): void;
    cdata(text: string): void;
    attention(declaration: string): void;
    warn(error: Error, getContext: GetContext): void;
    error(error: Error, getContext: GetContext): void;
  }

  export class Parser {
    on<Name extends keyof ParserEvents>(name: Name, listener: ParserEvents[Name]): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
