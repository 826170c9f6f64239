declare module 'saxen' {
  type Decode = (text: string) => string;

  export class Parser {
    on(
      event: 'openTag',
      run: (name: string, attributes: () => Record<string, string>, decode: Decode) => void,
    ): void;
    on(event: 'closeTag' | 'cdata', run: (value: string) => void): void;
    on(event: 'text', run: (text: string, decode: Decode) => void): void;
    on(event: 'error', run: (error: Error) => void): void;
    write(xml: string): void;
    end(): void;
  }
}
